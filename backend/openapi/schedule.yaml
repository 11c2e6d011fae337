paths:
  /cycles:
    get:
      operationId: listCycles
      summary: The caller's cycles, by start date.
      x-access: patient
      responses:
        '200':
          description: The cycles.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Cycle' } }
components:
  schemas:
    Cycle:
      type: object
      required: [id, number, startDate, lengthDays, regimen]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        startDate: { type: string, format: date }
        lengthDays: { type: integer, minimum: 7, maximum: 42 }
        regimen: { type: string }
