paths:
  /entries:
    post:
      operationId: saveEntry
      summary: Store one immutable revision of a day's entry.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryWrite' }
      responses:
        '200':
          description: The revision is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryReceipt' }
    get:
      operationId: listEntries
      summary: The caller's entries, newest first.
      x-access: patient
      parameters:
        - { name: before, in: query, description: Exclusive., schema: { type: string, format: date } }
        - { name: limit, in: query, description: Defaults to 90., schema: { type: integer, minimum: 1, maximum: 400 } }
      responses:
        '200':
          description: The entries.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Entry' } }
  /photos:
    post:
      operationId: uploadPhoto
      summary: Store a JPEG of at most 10 MB. It may arrive before or after the entry that names it.
      x-access: patient
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, file]
              properties:
                id: { type: string, format: uuid }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The photo is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
  /photos/{photoId}:
    get:
      operationId: getPhoto
      summary: A photo, for its participant and the staff who may see her.
      x-access: member
      parameters:
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
components:
  schemas:
    TemperatureUnit: { type: string, enum: [C, F] }
    Answer:
      description: >-
        `optionIds` answers a single or multi question, `number` a scale, `number` with `unit`
        a temperature, and `text` a text question.
      type: object
      required: [questionId]
      properties:
        questionId: { type: string, maxLength: 48 }
        optionIds: { type: array, maxItems: 12, uniqueItems: true, items: { type: string, maxLength: 48 }, x-go-type-skip-optional-pointer: true }
        number: { type: number, format: double }
        unit: { $ref: '#/components/schemas/TemperatureUnit' }
        text: { type: string, maxLength: 2000 }
    SymptomItem:
      type: object
      required: [symptomId, grade, answers, photoIds]
      properties:
        symptomId: { type: string, maxLength: 48 }
        grade: { $ref: '#/components/schemas/Grade' }
        isGradeDerived: { type: boolean, x-go-type-skip-optional-pointer: true, description: The participant chose no grade. The app set `grade` in order to send an alerting answer. }
        answers: { type: array, maxItems: 16, items: { $ref: '#/components/schemas/Answer' } }
        photoIds: { type: array, items: { type: string, format: uuid }, description: A write may name 3. A merged entry keeps those of both phones. }
    EntryWrite:
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          required: [date, catalogueVersion, isPartial, items]
          properties:
            date: { type: string, format: date, description: The local date of `recordedAt`. }
            baseRevisionId: { type: string, format: uuid, description: 'The revision that was edited. If it is not the current one, the two are merged.' }
            catalogueVersion: { type: integer, minimum: 1, maximum: 1000000 }
            isPartial: { type: boolean, description: 'Saved at an alerting symptom, before the form was finished.' }
            emotionTemp: { type: integer, minimum: 0, maximum: 100, description: From 0 (worst) to 100 (best). Required unless `isPartial`. }
            items: { type: array, maxItems: 64, items: { $ref: '#/components/schemas/SymptomItem' } }
    EntryReceipt:
      type: object
      required: [id, entryId, urgency]
      properties:
        id: { type: string, format: uuid }
        entryId: { type: string, format: uuid }
        urgency: { $ref: '#/components/schemas/Urgency' }
    Entry:
      type: object
      required: [id, date, revisionId, catalogueVersion, items, urgency, recordedAt]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        revisionId: { type: string, format: uuid }
        catalogueVersion: { type: integer }
        emotionTemp: { type: integer, description: Absent while the entry has only partial revisions. }
        items: { type: array, items: { $ref: '#/components/schemas/SymptomItem' } }
        urgency: { $ref: '#/components/schemas/Urgency' }
        recordedAt: { type: string, format: date-time }
        alertStatus: { $ref: '#/components/schemas/AlertStatus' }
        alertAcknowledgedAt: { type: string, format: date-time }
