paths:
  /surveys:
    get:
      operationId: listSurveys
      summary: The caller's surveys by due date, with the question sets that she needs to answer them offline.
      x-access: patient
      responses:
        '200':
          description: The surveys.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SurveyList' }
    post:
      operationId: saveSurvey
      summary: Store a draft or a submission. The window is judged by the local date of `recordedAt`.
      description: >-
        A submission outside the window is refused with `survey_closed`, and a second one with
        `survey_already_submitted`. A draft that can no longer apply is acknowledged and ignored.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SurveyWrite' }
      responses:
        '200':
          description: The write is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
  /participants/{participantId}/surveys:
    get:
      operationId: listParticipantSurveys
      summary: A participant's surveys by due date. Only submitted ones have answers.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The surveys.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SurveyList' }
  /survey-question-sets:
    get:
      operationId: listSurveyQuestionSets
      summary: Up to 20 versions of the site's question set, newest first.
      x-access: coordinator
      parameters:
        - { name: before, in: query, description: An exclusive version., schema: { type: integer, minimum: 2, maximum: 1000000 } }
      responses:
        '200':
          description: The versions.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SurveyQuestionSet' } }
    post:
      operationId: publishSurveyQuestionSet
      summary: Add a version, which every survey that has no answers yet then uses.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SurveyQuestionSetWrite' }
      responses:
        '200':
          description: The new version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SurveyQuestionSet' }
components:
  schemas:
    SurveyDomain: { type: string, enum: [physical, emotional, social, daily] }
    SurveyQuestion:
      type: object
      required: [id, text, domain, labels, isReversed]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        text: { type: string, minLength: 1, maxLength: 200 }
        domain: { $ref: '#/components/schemas/SurveyDomain' }
        labels:
          description: The points of the scale, in the order shown.
          type: array
          minItems: 2
          maxItems: 11
          items: { type: string, minLength: 1, maxLength: 60 }
        isReversed: { type: boolean, description: 'True if the first label is the best, rather than the last.' }
    SurveyQuestionSetContent:
      type: object
      required: [title, introduction, attribution, isValidated, questions]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        introduction: { type: string, maxLength: 500 }
        attribution: { type: string, maxLength: 500, description: The licence or copyright notice. }
        isValidated: { type: boolean, description: The coordinator states that this is a validated instrument. }
        questions: { type: array, minItems: 1, maxItems: 60, items: { $ref: '#/components/schemas/SurveyQuestion' } }
    SurveyQuestionSetWrite:
      allOf:
        - $ref: '#/components/schemas/SurveyQuestionSetContent'
        - type: object
          required: [baseVersion]
          properties:
            baseVersion: { type: integer, minimum: 1, maximum: 999999, description: Must be the latest version. }
    SurveyQuestionSet:
      allOf:
        - $ref: '#/components/schemas/SurveyQuestionSetContent'
        - type: object
          required: [version]
          properties:
            version: { type: integer }
            createdAt: { type: string, format: date-time, description: 'Absent for version 1, which is built in.' }
            authorName: { type: string, description: For coordinators only. }
    SurveyAnswer:
      type: object
      required: [questionId, value]
      properties:
        questionId: { type: string, maxLength: 48 }
        value: { type: integer, minimum: 0, maximum: 10, description: An index into the labels of the question. }
    SurveyWrite:
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          required: [cycleId, questionSetVersion, isSubmitted, answers]
          properties:
            cycleId: { type: string, format: uuid }
            questionSetVersion: { type: integer, minimum: 1, maximum: 1000000 }
            isSubmitted: { type: boolean, description: False for a draft. A submission needs an answer and is final. }
            answers: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/SurveyAnswer' } }
    SurveyStatus: { type: string, enum: [scheduled, due, draft, submitted, missed] }
    Survey:
      type: object
      required: [cycleId, cycleNumber, dueDate, lastDate, status, answers]
      properties:
        cycleId: { type: string, format: uuid }
        cycleNumber: { type: integer }
        dueDate: { type: string, format: date }
        lastDate: { type: string, format: date, description: The last day on which the survey is open. }
        status: { $ref: '#/components/schemas/SurveyStatus' }
        answers: { type: array, items: { $ref: '#/components/schemas/SurveyAnswer' } }
        questionSetVersion: { type: integer, description: Absent until the survey has answers. }
        recordedAt: { type: string, format: date-time }
        result: { $ref: '#/components/schemas/SurveyResult' }
    SurveyResult:
      description: Present for staff, on a submitted survey. Scores run from 0 (worst) to 100 (best).
      type: object
      required: [score, domainScores, isLate, clockSkewSeconds]
      properties:
        score: { type: number, format: double }
        domainScores: { type: object, description: By `SurveyDomain`., additionalProperties: { type: number, format: double } }
        isLate: { type: boolean, description: It was submitted in time and uploaded after the window closed. }
        clockSkewSeconds: { type: integer, format: int64 }
    SurveyList:
      type: object
      required: [surveys, questionSets]
      properties:
        surveys: { type: array, items: { $ref: '#/components/schemas/Survey' } }
        questionSets:
          description: The latest version first, then every other one that a survey uses.
          type: array
          items: { $ref: '#/components/schemas/SurveyQuestionSet' }
