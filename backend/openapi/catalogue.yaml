paths:
  /catalogue:
    get:
      operationId: getCatalogue
      summary: The site's symptom catalogue.
      x-access: member
      parameters:
        - name: version
          in: query
          description: Defaults to the latest version.
          schema: { type: integer, minimum: 1, maximum: 1000000 }
      responses:
        '200':
          description: The catalogue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalogue' }
  /catalogue/versions:
    post:
      operationId: createCatalogueVersion
      summary: Store a new version in which one symptom is replaced.
      description: >-
        Every question and option id of the symptom must be kept; `isRetired` removes one from the
        form. A change that weakens an alert rule answers 422 `approval_required` without `approval`.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CatalogueChange' }
      responses:
        '201':
          description: The latest version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalogue' }
components:
  schemas:
    CatalogueChange:
      type: object
      required: [baseVersion, symptom]
      properties:
        baseVersion: { type: integer, minimum: 1, maximum: 1000000, description: The version that was edited. }
        symptom: { $ref: '#/components/schemas/Symptom' }
        approval: { $ref: '#/components/schemas/CatalogueApproval' }
    CatalogueApproval:
      type: object
      required: [approverName, reason]
      properties:
        approverName: { type: string, minLength: 1, maxLength: 120 }
        reason: { type: string, minLength: 1, maxLength: 1000 }
    Catalogue:
      type: object
      required: [version, symptoms]
      properties:
        version: { type: integer }
        symptoms: { type: array, items: { $ref: '#/components/schemas/Symptom' } }
    Identifier: { type: string, pattern: '^[a-z][a-z0-9_]{0,47}$' }
    SymptomGroup: { type: string, enum: [urgent, digestion, body, skin, mind, other] }
    Symptom:
      type: object
      required: [id, name, group, gradeAnchors, alertGrade, emergencyGrade, questions]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        name: { type: string, minLength: 1, maxLength: 60 }
        group: { $ref: '#/components/schemas/SymptomGroup' }
        gradeAnchors:
          type: array
          minItems: 5
          maxItems: 5
          items: { type: string, minLength: 1, maxLength: 160 }
        ctcaeTerm: { type: string, maxLength: 100, description: The nearest CTCAE v5.0 term. }
        ctcaeMaxGrade: { type: integer, minimum: 1, maximum: 4, description: Higher grades are outside CTCAE. }
        alertGrade: { type: integer, minimum: 1, maximum: 3, description: The lowest grade that alerts. }
        emergencyGrade: { type: integer, minimum: 1, maximum: 5, description: The lowest grade that is an emergency; 5 means none. }
        questions: { type: array, maxItems: 16, items: { $ref: '#/components/schemas/Question' } }
    QuestionType:
      type: string
      enum: [single, multi, scale, text, number]
      description: '`number` is a body temperature, judged by the thresholds of the site.'
    Question:
      type: object
      required: [id, text, type, fromGrade, isRequired]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        text: { type: string, minLength: 1, maxLength: 200 }
        type: { $ref: '#/components/schemas/QuestionType' }
        fromGrade: { $ref: '#/components/schemas/Grade' }
        isRequired: { type: boolean, description: The app asks for an answer. The server accepts an entry without one. }
        options: { type: array, maxItems: 12, items: { $ref: '#/components/schemas/QuestionOption' }, x-go-type-skip-optional-pointer: true }
        isRetired: { type: boolean, description: No longer asked. Answers to it stay valid., x-go-type-skip-optional-pointer: true }
        min: { type: integer, minimum: 0, maximum: 10 }
        max: { type: integer, minimum: 0, maximum: 10 }
        minLabel: { type: string, maxLength: 40 }
        maxLabel: { type: string, maxLength: 40 }
    QuestionOption:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        label: { type: string, minLength: 1, maxLength: 120 }
        isRetired: { type: boolean, description: No longer offered. Answers that name it stay valid., x-go-type-skip-optional-pointer: true }
        alert: { $ref: '#/components/schemas/OptionAlert' }
    OptionAlert:
      type: object
      required: [urgency, fromGrade, summary]
      properties:
        urgency: { $ref: '#/components/schemas/Urgency' }
        fromGrade: { $ref: '#/components/schemas/Grade' }
        summary: { type: string, minLength: 1, maxLength: 120, description: Names the cause to patient and staff. }
        showsCrisisContact: { type: boolean, x-go-type-skip-optional-pointer: true }
