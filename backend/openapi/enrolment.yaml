paths:
  /enrol:
    post:
      operationId: enrol
      summary: Claim a roster row by participant code and date of birth. The status becomes `pending`.
      x-access: applicant
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [participantCode, birthDate, privacyNoticeVersion, timeZone]
              properties:
                participantCode: { type: string, minLength: 1, maxLength: 64 }
                birthDate: { type: string, format: date }
                privacyNoticeVersion: { type: integer, minimum: 1, maximum: 10000 }
                timeZone: { $ref: '#/components/schemas/TimeZone' }
      responses:
        '200':
          description: The account, now pending.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
