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
components:
  schemas:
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
        questions: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/Question' } }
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
        min: { type: integer }
        max: { type: integer }
        minLabel: { type: string, maxLength: 40 }
        maxLabel: { type: string, maxLength: 40 }
    QuestionOption:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        label: { type: string, minLength: 1, maxLength: 120 }
        alert: { $ref: '#/components/schemas/OptionAlert' }
    OptionAlert:
      type: object
      required: [urgency, fromGrade, summary]
      properties:
        urgency: { $ref: '#/components/schemas/Urgency' }
        fromGrade: { $ref: '#/components/schemas/Grade' }
        summary: { type: string, minLength: 1, maxLength: 120, description: Names the cause to patient and staff. }
        showsCrisisContact: { type: boolean, x-go-type-skip-optional-pointer: true }
