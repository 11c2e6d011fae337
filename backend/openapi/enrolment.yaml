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
  /enrolments:
    get:
      operationId: listEnrolments
      summary: One page of the site's applicants and participants. Those waiting are oldest first, the rest newest first.
      x-access: coordinator
      parameters:
        - { name: group, in: query, required: true, schema: { $ref: '#/components/schemas/EnrolmentGroup' } }
        - { name: search, in: query, description: 'Part of a code, name or e-mail address.', schema: { type: string, maxLength: 254 } }
        - { name: page, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 100000 } }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnrolmentPage' }
  /enrolments/counts:
    get:
      operationId: countEnrolments
      summary: The size of each group.
      x-access: coordinator
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EnrolmentCounts' }
  /participants/{participantId}/enrolment:
    get:
      operationId: getEnrolment
      summary: A participant's contact details and status, with the actions that the caller may take.
      x-access: staff
      parameters: [{ $ref: '#/components/parameters/ParticipantId' }]
      responses:
        '200':
          description: The enrolment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Enrolment' }
  /participants/{participantId}/approval:
    post:
      operationId: approveEnrolment
      summary: Make a pending applicant active. Answers 409 `site_not_ready` until the site is set up.
      x-access: coordinator
      parameters: [{ $ref: '#/components/parameters/ParticipantId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, phone, careTeamIds]
              properties:
                name: { type: string, maxLength: 120 }
                phone: { type: string, maxLength: 32 }
                careTeamIds: { $ref: '#/components/schemas/CareTeamAccountIds' }
                reason: { type: string, maxLength: 500 }
      responses:
        '204': { description: Approved. }
  /participants/{participantId}/status-changes:
    post:
      operationId: changeEnrolmentStatus
      summary: Take any action but `approve`. A clinician may only `complete`.
      x-access: staff
      parameters: [{ $ref: '#/components/parameters/ParticipantId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [action, reason]
              properties:
                action: { $ref: '#/components/schemas/EnrolmentAction' }
                reason: { type: string, maxLength: 500, description: An applicant reads the reason for her rejection. }
      responses:
        '204': { description: Changed. }
  /withdrawal-requests:
    post:
      operationId: requestWithdrawal
      summary: Ask to leave the trial. The participant stays active until a coordinator withdraws her.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WithdrawalRequestWrite' }
      responses:
        '200':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
components:
  schemas:
    EnrolmentGroup:
      description: A status, except `waiting`, which holds pending applicants and open withdrawal requests.
      type: string
      enum: [waiting, active, suspended, withdrawn, completed, rejected]
    EnrolmentAction:
      type: string
      enum: [approve, reject, suspend, reinstate, withdraw, complete, dismiss_request]
    Enrolment:
      type: object
      required:
        [participantId, participantCode, birthDate, name, phone, email, status, statusReason, statusChangedAt, enrolledAt, actions]
      properties:
        participantId: { type: string, format: uuid }
        participantCode: { type: string }
        birthDate: { type: string, format: date }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        status: { $ref: '#/components/schemas/ParticipantStatus' }
        statusReason: { type: string }
        statusChangedAt: { type: string, format: date-time }
        enrolledAt: { type: string, format: date-time }
        approvedAt: { type: string, format: date-time }
        withdrawalRequest: { $ref: '#/components/schemas/WithdrawalRequest' }
        actions: { type: array, items: { $ref: '#/components/schemas/EnrolmentAction' } }
    EnrolmentPage:
      type: object
      required: [items, pageCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Enrolment' } }
        pageCount: { type: integer }
    EnrolmentCounts:
      type: object
      required: [waiting, active, suspended, withdrawn, completed, rejected]
      properties:
        waiting: { type: integer }
        active: { type: integer }
        suspended: { type: integer }
        withdrawn: { type: integer }
        completed: { type: integer }
        rejected: { type: integer }
    WithdrawalRequest:
      type: object
      required: [requestedAt, note]
      properties:
        requestedAt: { type: string, format: date-time }
        note: { type: string }
    WithdrawalRequestWrite:
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          properties:
            note: { type: string, maxLength: 2000 }
