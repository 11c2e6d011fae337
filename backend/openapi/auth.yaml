paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: E-mail a six-digit code. The response is the same for known and unknown addresses.
      x-access: public
      x-max-body-bytes: 4096
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '204': { description: The code was sent. }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session. The app receives a token, the portal a cookie.
      x-access: public
      x-max-body-bytes: 4096
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 254 }
                code: { type: string, pattern: '^[0-9]{6}$' }
                client: { $ref: '#/components/schemas/ClientKind' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the current session and close its sockets.
      x-access: account
      responses:
        '204': { description: Signed out. }
  /me:
    get:
      operationId: getAccount
      summary: The caller's account, status and site.
      x-access: account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
components:
  schemas:
    ClientKind: { type: string, enum: [app, portal], description: Defaults to `app`. }
    Role: { type: string, enum: [patient, clinician, coordinator] }
    ParticipantStatus:
      type: string
      enum: [pending, active, rejected, suspended, withdrawn, completed]
    SignInResult:
      type: object
      required: [account]
      properties:
        token: { type: string, description: Absent for the portal. }
        account: { $ref: '#/components/schemas/Account' }
    Account:
      type: object
      required: [id, email, role]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        name: { type: string }
        participant: { $ref: '#/components/schemas/OwnParticipant' }
        site: { $ref: '#/components/schemas/SiteProfile' }
        sessionExpiresAt: { type: string, format: date-time, description: "For staff only. Use does not extend their sessions." }
    OwnParticipant:
      type: object
      required: [id, participantCode, status, enrolledAt, absences]
      properties:
        id: { type: string, format: uuid }
        participantCode: { type: string }
        status: { $ref: '#/components/schemas/ParticipantStatus' }
        rejectionReason: { type: string }
        enrolledAt: { type: string, format: date-time }
        withdrawalRequestedAt: { type: string, format: date-time }
        absences:
          description: Recent and future absences, during which reminders pause.
          type: array
          items: { $ref: '#/components/schemas/DateRange' }
    DateRange:
      type: object
      required: [startDate, endDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: Inclusive. }
    SiteProfile:
      type: object
      required: [id, name, timeZone, contacts, thresholds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        contacts: { $ref: '#/components/schemas/SiteContacts' }
        thresholds: { $ref: '#/components/schemas/AlertThresholds' }
    SiteContacts:
      description: A value is empty until the site sets it.
      type: object
      required: [staffName, staffPhone, staffEmail, urgentPhone, emergencyPhone, crisisPhone, staffedHours]
      properties:
        staffName: { type: string, maxLength: 120 }
        staffPhone: { type: string, maxLength: 32 }
        staffEmail: { type: string, maxLength: 254 }
        urgentPhone: { type: string, maxLength: 32, description: The 24-hour number. }
        emergencyPhone: { type: string, maxLength: 32 }
        crisisPhone: { type: string, maxLength: 32 }
        staffedHours: { type: string, maxLength: 200 }
    AlertThresholds:
      description: A value at a threshold alerts, except `lowTemperatureCelsius`, which alerts below it.
      type: object
      required: [highTemperatureCelsius, lowTemperatureCelsius, highSystolic, highDiastolic, lowSystolic, highPulse]
      properties:
        highTemperatureCelsius: { type: number, format: double, minimum: 37, maximum: 38 }
        lowTemperatureCelsius: { type: number, format: double, minimum: 35, maximum: 36.5 }
        highSystolic: { type: integer, minimum: 140, maximum: 180 }
        highDiastolic: { type: integer, minimum: 90, maximum: 110 }
        lowSystolic: { type: integer, minimum: 70, maximum: 110 }
        highPulse: { type: integer, minimum: 90, maximum: 150 }
