paths:
  /participants:
    get:
      operationId: listParticipants
      summary: The approved participants whom the caller may see, most urgent first.
      x-access: staff
      parameters:
        - { name: search, in: query, description: Part of a code or a name., schema: { type: string, maxLength: 120 } }
        - { name: isUnreviewed, in: query, description: Only those with an entry that the caller has not reviewed., schema: { type: boolean }, x-go-type-skip-optional-pointer: true }
        - { name: hasTreatmentThisWeek, in: query, description: Only those with a cycle that starts from this Monday to Sunday., schema: { type: boolean }, x-go-type-skip-optional-pointer: true }
        - $ref: '#/components/parameters/CareListOffset'
        - $ref: '#/components/parameters/CareListLimit'
      responses:
        '200':
          description: A page of participants.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParticipantPage' }
  /caseload:
    get:
      operationId: getCaseload
      summary: Figures over the participants whom the caller may see.
      x-access: staff
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Caseload' }
  /participants/{participantId}:
    get:
      operationId: getParticipant
      summary: One participant.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The participant.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParticipantDetail' }
  /participants/{participantId}/timeline:
    get:
      operationId: getTimeline
      summary: A participant's entries with all their revisions and annotations, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - { name: before, in: query, description: Exclusive., schema: { type: string, format: date } }
        - $ref: '#/components/parameters/CareListLimit'
      responses:
        '200':
          description: A page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimelinePage' }
  /participants/{participantId}/review:
    put:
      operationId: reviewDiary
      summary: Record that the caller has read the participant's entries.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reviewedThrough]
              properties:
                reviewedThrough: { type: string, format: date-time, description: The `diaryUpdatedAt` of the timeline that was on screen. }
      responses:
        '204': { description: The review is stored. }
  /participants/{participantId}/entries/{entryId}/annotations:
    post:
      operationId: annotateEntry
      summary: Add a permanent staff note to an entry, which itself stays unchanged.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - { name: entryId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, minLength: 1, maxLength: 2000 }
      responses:
        '204': { description: The annotation is stored. }
components:
  parameters:
    CareListOffset: { name: offset, in: query, schema: { type: integer, minimum: 0, maximum: 1000000 }, x-go-type-skip-optional-pointer: true }
    CareListLimit: { name: limit, in: query, description: Defaults to 25., schema: { type: integer, minimum: 1, maximum: 100 } }
  schemas:
    ParticipantIdentity:
      type: object
      required: [id, participantCode, name, phone, status]
      properties:
        id: { type: string, format: uuid }
        participantCode: { type: string }
        name: { type: string }
        phone: { type: string }
        status: { $ref: '#/components/schemas/ParticipantStatus' }
    ParticipantCycleDay:
      type: object
      required: [number, day, lengthDays, regimen]
      properties:
        number: { type: integer }
        day: { type: integer, description: Greater than `lengthDays` once the cycle has ended and no other has started. }
        lengthDays: { type: integer }
        regimen: { type: string }
    ParticipantDetail:
      allOf:
        - $ref: '#/components/schemas/ParticipantIdentity'
        - type: object
          required: [timeZone, today]
          properties:
            timeZone: { $ref: '#/components/schemas/TimeZone' }
            today: { type: string, format: date, description: In `timeZone`. }
            cycle: { $ref: '#/components/schemas/ParticipantCycleDay' }
            withdrawalRequestedAt: { type: string, format: date-time }
            absentUntil: { type: string, format: date, description: The last day of an absence that includes today. }
    ParticipantPage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ParticipantRow' } }
        hasMore: { type: boolean }
    ParticipantRow:
      allOf:
        - $ref: '#/components/schemas/ParticipantDetail'
        - type: object
          required: [recentGrades, openAlertCauses, gradeRises, isUnreviewed, recordedDayCount, expectedDayCount]
          properties:
            latestRecordedAt: { type: string, format: date-time }
            recentGrades:
              description: The highest grade of each of the 7 days that end today; null for a day without an entry.
              type: array
              items: { type: integer, nullable: true }
            openAlertCauses: { type: array, items: { $ref: '#/components/schemas/AlertCause' } }
            gradeRises: { type: array, items: { $ref: '#/components/schemas/ParticipantGradeRise' } }
            daysWithoutRecord: { type: integer, description: Present from 2 days. It counts today. }
            missedCallAt: { type: string, format: date-time, description: When she made a call that nobody has answered or returned. }
            isUnreviewed: { type: boolean }
            recordedDayCount: { type: integer }
            expectedDayCount: { type: integer }
    ParticipantGradeRise:
      description: A symptom that is 2 or more grades higher in the latest entry than in the one before.
      type: object
      required: [symptomId, symptomName, fromGrade, toGrade]
      properties:
        symptomId: { type: string }
        symptomName: { type: string }
        fromGrade: { $ref: '#/components/schemas/Grade' }
        toGrade: { $ref: '#/components/schemas/Grade' }
    Caseload:
      type: object
      required: [activeCount, recordedTodayCount, withoutRecordCount]
      properties:
        activeCount: { type: integer }
        recordedTodayCount: { type: integer }
        withoutRecordCount: { type: integer, description: Those with 2 or more days without a record. }
        medianAcknowledgeSeconds: { type: integer, description: Over the last 50 acknowledged alerts. }
    TimelinePage:
      type: object
      required: [items, hasMore, pendingPhotoIds]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimelineEntry' } }
        hasMore: { type: boolean }
        pendingPhotoIds: { type: array, items: { type: string, format: uuid }, description: Photos that a revision names and the phone has not uploaded yet. }
        diaryUpdatedAt: { type: string, format: date-time, description: Present if an entry has arrived since the caller's last review. }
    TimelineEntry:
      type: object
      required: [id, date, isUnreviewed, revisions, annotations]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        cycle: { $ref: '#/components/schemas/ParticipantCycleDay' }
        emotionTemp: { type: integer }
        isUnreviewed: { type: boolean }
        revisions: { type: array, items: { $ref: '#/components/schemas/TimelineRevision' }, description: Newest first. The first is the current one. }
        annotations: { type: array, items: { $ref: '#/components/schemas/TimelineAnnotation' } }
    TimelineRevision:
      type: object
      required: [id, number, catalogueVersion, items, recordedAt, receivedAt, timeZone, isPartial, isMerge, isLate]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        catalogueVersion: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/SymptomItem' } }
        emotionTemp: { type: integer }
        recordedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        isPartial: { type: boolean }
        isMerge: { type: boolean }
        isLate: { type: boolean }
        clockSkewSeconds: { type: integer, format: int64, description: How far the phone's clock was ahead. Present if it was wrong by over 5 minutes. }
    TimelineAnnotation:
      type: object
      required: [id, authorName, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorName: { type: string }
        text: { type: string }
        createdAt: { type: string, format: date-time }
