paths:
  /guidance:
    get:
      operationId: listGuidance
      summary: The site's published guidance, in display order.
      x-access: member
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The guidance.
          headers:
            ETag: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Guidance' } }
        '304':
          description: The caller's copy is current.
          headers:
            ETag: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
  /guidance/items:
    get:
      operationId: listGuidanceItems
      summary: Every item of the site at its latest version, in display order.
      x-access: coordinator
      responses:
        '200':
          description: The items.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/GuidanceItem' } }
    post:
      operationId: createGuidanceItem
      summary: Store a new item, as a draft unless `shouldPublish` is true.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [content, shouldPublish]
              properties:
                content: { $ref: '#/components/schemas/GuidanceContent' }
                shouldPublish: { type: boolean }
      responses:
        '201':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuidanceItem' }
  /guidance/items/{guidanceId}:
    put:
      operationId: updateGuidanceItem
      summary: Store changed content as a new version. Patients get it only if `shouldPublish` is true.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/GuidanceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [baseVersion, content, shouldPublish]
              properties:
                baseVersion: { $ref: '#/components/schemas/GuidanceVersionNumber' }
                content: { $ref: '#/components/schemas/GuidanceContent' }
                shouldPublish: { type: boolean }
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuidanceItem' }
  /guidance/items/{guidanceId}/retirement:
    post:
      operationId: retireGuidanceItem
      summary: Stop giving an item to patients. Publishing it again restores it.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/GuidanceId'
      responses:
        '204': { description: The item is retired. }
  /guidance/order:
    put:
      operationId: reorderGuidance
      summary: Set the order of one symptom's items.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [guidanceIds]
              properties:
                guidanceIds: { type: array, minItems: 1, maxItems: 500, uniqueItems: true, items: { type: string, format: uuid } }
      responses:
        '204': { description: The order is stored. }
  /guidance/approvals:
    post:
      operationId: approveGuidance
      summary: Record who approved the latest version of some items.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [approval, items]
              properties:
                approval: { $ref: '#/components/schemas/GuidanceApproval' }
                items: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/GuidanceReference' } }
      responses:
        '204': { description: The approval is recorded. }
  /guidance/media:
    post:
      operationId: uploadGuidanceMedia
      summary: Store a PNG or JPEG of at most 10 MB, or an MP4 of at most 200 MB.
      x-access: coordinator
      x-max-body-bytes: 209780736
      parameters:
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/GuidanceMediaKind' } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The file is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuidanceMedia' }
  /guidance/media/{mediaId}:
    get:
      operationId: getGuidanceMedia
      summary: An image or a video of the caller's site, whole or by byte range.
      x-access: member
      parameters:
        - { name: mediaId, in: path, required: true, schema: { $ref: '#/components/schemas/GuidanceMediaId' } }
        - { name: Range, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '416': { description: The range is outside the file. }
  /missions:
    get:
      operationId: listMissionCompletions
      summary: The missions that the caller completed from yesterday on.
      x-access: patient
      responses:
        '200':
          description: The completions.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/MissionCompletion' } }
    post:
      operationId: completeMission
      summary: Mark the mission `(date, guidanceId)` as done. The first completion is kept.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MissionWrite' }
      responses:
        '200':
          description: The completion is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
  /participants/{participantId}/missions:
    get:
      operationId: listParticipantMissions
      summary: The missions of 14 recorded days, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - { name: before, in: query, description: Exclusive., schema: { type: string, format: date } }
      responses:
        '200':
          description: A page of days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissionPage' }
components:
  parameters:
    GuidanceId:
      { name: guidanceId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    GuidanceVersionNumber: { type: integer, minimum: 1, maximum: 1000000 }
    GuidanceMediaId: { type: string, pattern: '^[0-9a-f]{32}$' }
    GuidanceMediaKind: { type: string, enum: [image, video] }
    GuidanceMedia:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/GuidanceMediaId' }
        durationSeconds: { type: number, format: double, description: Set for a video. }
    GuidancePurpose:
      type: string
      enum: [self_care, get_help]
      description: A symptom that alerts gets only `get_help` items; any other gets only `self_care`.
    GuidanceKind: { type: string, enum: [cards, video] }
    GuidanceStatus: { type: string, enum: [draft, published, retired] }
    GuidanceCard:
      type: object
      required: [title, text]
      properties:
        imageId: { $ref: '#/components/schemas/GuidanceMediaId' }
        title: { type: string, minLength: 1, maxLength: 80 }
        text: { type: string, minLength: 1, maxLength: 500 }
    GuidanceCaption:
      type: object
      required: [startSeconds, endSeconds, text]
      properties:
        startSeconds: { type: number, format: double, minimum: 0, maximum: 86400 }
        endSeconds: { type: number, format: double, minimum: 0, maximum: 86400 }
        text: { type: string, minLength: 1, maxLength: 200 }
    GuidanceVideo:
      type: object
      required: [videoId, posterId, durationSeconds, captions]
      properties:
        videoId: { $ref: '#/components/schemas/GuidanceMediaId' }
        posterId: { $ref: '#/components/schemas/GuidanceMediaId' }
        durationSeconds: { type: number, format: double, minimum: 0, maximum: 86400 }
        captions:
          description: In order, without overlap. They are also the transcript.
          type: array
          minItems: 1
          maxItems: 300
          items: { $ref: '#/components/schemas/GuidanceCaption' }
    GuidanceContent:
      description: A deck has `cards` and no `video`. A video has `video` and empty `cards`.
      type: object
      required: [symptomId, minGrade, maxGrade, purpose, title, kind, cards]
      properties:
        symptomId: { $ref: '#/components/schemas/Identifier' }
        minGrade: { type: integer, minimum: 1, maximum: 4 }
        maxGrade: { type: integer, minimum: 1, maximum: 4 }
        purpose: { $ref: '#/components/schemas/GuidancePurpose' }
        title: { type: string, minLength: 1, maxLength: 80 }
        kind: { $ref: '#/components/schemas/GuidanceKind' }
        cards: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/GuidanceCard' } }
        video: { $ref: '#/components/schemas/GuidanceVideo' }
    Guidance:
      description: One immutable version of an item.
      type: object
      required: [id, version, content]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        content: { $ref: '#/components/schemas/GuidanceContent' }
    GuidanceReference:
      type: object
      required: [id, version]
      properties:
        id: { type: string, format: uuid }
        version: { $ref: '#/components/schemas/GuidanceVersionNumber' }
    GuidanceApproval:
      type: object
      required: [approverName, approvedOn]
      properties:
        approverName: { type: string, minLength: 1, maxLength: 120 }
        approvedOn: { type: string, format: date }
    GuidanceItem:
      description: An item at its latest version, which may be newer than the published one.
      type: object
      required: [id, version, content, status, isModelWritten, updatedAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        content: { $ref: '#/components/schemas/GuidanceContent' }
        status: { $ref: '#/components/schemas/GuidanceStatus' }
        publishedVersion: { type: integer }
        isModelWritten: { type: boolean, description: The item came from the starter library. }
        approval: { $ref: '#/components/schemas/GuidanceApproval' }
        updatedAt: { type: string, format: date-time }
    MissionWrite:
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          required: [date, guidanceId, guidanceVersion]
          properties:
            date: { type: string, format: date, description: 'The local date of `recordedAt`, or the day before.' }
            guidanceId: { type: string, format: uuid }
            guidanceVersion: { $ref: '#/components/schemas/GuidanceVersionNumber' }
    MissionCompletion:
      type: object
      required: [date, guidance, doneAt]
      properties:
        date: { type: string, format: date }
        guidance: { $ref: '#/components/schemas/Guidance' }
        doneAt: { type: string, format: date-time }
    Mission:
      description: A completed mission has the version of its guidance that the patient saw.
      type: object
      required: [guidance]
      properties:
        guidance: { $ref: '#/components/schemas/Guidance' }
        grade: { type: integer, description: The recorded grade. Absent if the mission was completed and no longer applies. }
        doneAt: { type: string, format: date-time }
    MissionDay:
      type: object
      required: [date, missions]
      properties:
        date: { type: string, format: date }
        missions: { type: array, items: { $ref: '#/components/schemas/Mission' } }
    MissionPage:
      type: object
      required: [days, timeZone]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/MissionDay' } }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        nextBefore: { type: string, format: date, description: Set if there are earlier days. }
