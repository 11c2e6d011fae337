paths:
  /readings:
    post:
      operationId: saveReading
      summary: Store a blood pressure reading, and alert the care team if it is urgent.
      description: A reading with the `deviceSerial` and `deviceTime` of a stored one is acknowledged and ignored.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingWrite' }
      responses:
        '200':
          description: The reading is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
    get:
      operationId: listOwnReadings
      summary: The caller's readings, newest first.
      x-access: patient
      parameters:
        - $ref: '#/components/parameters/ReadingCursor'
        - $ref: '#/components/parameters/ReadingLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingPage' }
  /readings/steps:
    post:
      operationId: saveStepTotals
      summary: Overwrite daily step totals by date.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StepTotalsWrite' }
      responses:
        '200':
          description: The totals are stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
    get:
      operationId: listOwnStepTotals
      summary: The caller's latest 400 daily step totals, newest first.
      x-access: patient
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/StepTotal' } }
  /participants/{participantId}/readings:
    get:
      operationId: listParticipantReadings
      summary: A participant's readings, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ReadingCursor'
        - $ref: '#/components/parameters/ReadingLimit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingPage' }
  /participants/{participantId}/vitals:
    get:
      operationId: getParticipantVitals
      summary: A participant's daily mean readings and step totals, up to her today.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - { name: dayCount, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 366 } }
      responses:
        '200':
          description: One item a day, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vitals' }
components:
  parameters:
    ReadingCursor:
      { name: before, in: query, description: The `nextCursor` of the previous page., schema: { type: string, format: uuid } }
    ReadingLimit:
      { name: limit, in: query, description: Defaults to 100., schema: { type: integer, minimum: 1, maximum: 200 } }
  schemas:
    ReadingSource: { type: string, enum: [device, manual] }
    ReadingTimeQuality:
      description: >-
        `estimated`: the monitor sent no time, so `measuredAt` is the time of import.
        `unreliable`: the reported time is in the future or precedes enrolment.
      type: string
      enum: [exact, estimated, unreliable]
    ReadingWrite:
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          required: [source, systolic, diastolic]
          properties:
            source: { $ref: '#/components/schemas/ReadingSource' }
            systolic: { type: integer, minimum: 0, maximum: 999, description: Valid from 60 to 260 mmHg. }
            diastolic: { type: integer, minimum: 0, maximum: 999, description: Valid from 30 to 160 mmHg and below `systolic`. }
            pulse: { type: integer, minimum: 0, maximum: 999, description: Valid from 30 to 220. }
            deviceSerial: { type: string, minLength: 1, maxLength: 64, description: Required if and only if `source` is `device`. }
            deviceTime: { type: string, minLength: 19, maxLength: 19, description: "The monitor's wall clock, such as `2027-01-10T09:30:05`." }
    Reading:
      type: object
      required: [id, date, measuredAt, timeQuality, systolic, diastolic, source, isUrgent]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        measuredAt: { type: string, format: date-time }
        timeQuality: { $ref: '#/components/schemas/ReadingTimeQuality' }
        systolic: { type: integer }
        diastolic: { type: integer }
        pulse: { type: integer }
        source: { $ref: '#/components/schemas/ReadingSource' }
        deviceSerial: { type: string }
        deviceTime: { type: string }
        isUrgent: { type: boolean, description: By the site's thresholds when the reading arrived. }
    ReadingPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reading' } }
        nextCursor: { type: string, format: uuid, description: Absent on the last page. }
    StepTotal:
      type: object
      required: [date, steps]
      properties:
        date: { type: string, format: date }
        steps: { type: integer, minimum: 0, maximum: 100000 }
    StepTotalsWrite:
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          required: [firstSignInDate, totals]
          properties:
            firstSignInDate: { type: string, format: date, description: This phone's. Totals of earlier dates are never lowered. }
            totals: { type: array, minItems: 1, maxItems: 31, items: { $ref: '#/components/schemas/StepTotal' } }
    VitalsDay:
      description: A value is absent on a day with no data.
      type: object
      required: [date]
      properties:
        date: { type: string, format: date }
        systolic: { type: integer }
        diastolic: { type: integer }
        pulse: { type: integer }
        steps: { type: integer }
    Vitals:
      type: object
      required: [timeZone, days]
      properties:
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        days: { type: array, items: { $ref: '#/components/schemas/VitalsDay' } }
