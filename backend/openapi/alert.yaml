paths:
  /alerts:
    get:
      operationId: listAlerts
      summary: The caller's inbox. Open alerts come by urgency, then oldest first; acknowledged ones newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/AlertStatusFilter'
        - $ref: '#/components/parameters/CareListOffset'
        - $ref: '#/components/parameters/CareListLimit'
      responses:
        '200':
          description: A page of alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
  /alerts/count:
    get:
      operationId: countOpenAlerts
      summary: The number of open alerts that the caller may see.
      x-access: staff
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required: [openCount]
                properties:
                  openCount: { type: integer }
  /alerts/{alertId}:
    get:
      operationId: getAlert
      summary: One alert.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/AlertId'
      responses:
        '200':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
  /alerts/{alertId}/acknowledgement:
    post:
      operationId: acknowledgeAlert
      summary: Close an alert with its outcome.
      description: Answers 409 with `alert_changed` if `alertVersion` is stale, or with `alert_already_acknowledged`.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/AlertId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [alertVersion, outcome]
              properties:
                alertVersion: { type: integer, minimum: 1, maximum: 1000000, description: The version that was on screen. }
                outcome: { $ref: '#/components/schemas/AlertOutcome' }
                note: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
      responses:
        '204': { description: The alert is acknowledged. }
  /participants/{participantId}/alerts:
    get:
      operationId: listParticipantAlerts
      summary: One participant's alerts, in the order of the inbox.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/AlertStatusFilter'
        - $ref: '#/components/parameters/CareListOffset'
        - $ref: '#/components/parameters/CareListLimit'
      responses:
        '200':
          description: A page of alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
components:
  parameters:
    AlertId: { name: alertId, in: path, required: true, schema: { type: string, format: uuid } }
    AlertStatusFilter: { name: status, in: query, description: Defaults to `open`., schema: { $ref: '#/components/schemas/AlertStatus' } }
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
    AlertOutcome:
      type: string
      enum: [advised_by_phone, clinic_visit, sent_to_hospital, already_in_care, not_reached, entered_by_mistake, other]
    AlertPage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        hasMore: { type: boolean }
    Alert:
      type: object
      required: [id, participant, status, urgency, version, causes, date, openedAt, escalationCount, photoIds, pendingPhotoIds]
      properties:
        id: { type: string, format: uuid }
        participant: { $ref: '#/components/schemas/ParticipantIdentity' }
        status: { $ref: '#/components/schemas/AlertStatus' }
        urgency: { $ref: '#/components/schemas/Urgency' }
        version: { type: integer, description: Incremented by each new or worse cause. }
        causes: { type: array, items: { $ref: '#/components/schemas/AlertCause' }, description: Most urgent first. }
        entryId: { type: string, format: uuid }
        readingId: { type: string, format: uuid }
        date: { type: string, format: date, description: "The entry's date, or the participant's date when a reading's alert opened." }
        openedAt: { type: string, format: date-time }
        escalatesAt: { type: string, format: date-time, description: Present while the alert is open. }
        escalationCount: { type: integer }
        photoIds: { type: array, items: { type: string, format: uuid } }
        pendingPhotoIds: { type: array, items: { type: string, format: uuid }, description: Those of `photoIds` that the phone has not uploaded yet. }
        acknowledgement: { $ref: '#/components/schemas/AlertAcknowledgement' }
        repeatOf: { $ref: '#/components/schemas/AlertRepeat' }
    AlertAcknowledgement:
      type: object
      required: [staffName, acknowledgedAt, outcome, note]
      properties:
        staffName: { type: string }
        acknowledgedAt: { type: string, format: date-time }
        outcome: { $ref: '#/components/schemas/AlertOutcome' }
        note: { type: string }
    AlertRepeat:
      description: The latest acknowledged alert that shares a cause, from the same day or the day before.
      type: object
      required: [date, acknowledgement]
      properties:
        date: { type: string, format: date }
        acknowledgement: { $ref: '#/components/schemas/AlertAcknowledgement' }
