components:
  schemas:
    AlertStatus: { type: string, enum: [open, acknowledged] }
    AlertCause:
      type: object
      required: [key, urgency, severity, summary]
      properties:
        key: { type: string, description: 'Identifies the cause across revisions, such as `fever:grade`.' }
        urgency: { $ref: '#/components/schemas/Urgency' }
        severity: { type: number, format: double, description: Orders causes of one key; higher is worse. }
        summary: { type: string, description: 'For staff, such as `Temperature 38.2 °C`.' }
        symptomId: { type: string }
