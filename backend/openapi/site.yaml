paths:
  /site:
    get:
      operationId: getSiteSettings
      summary: The site's settings, and the set-up steps that remain.
      x-access: coordinator
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteSettings' }
  /site/details:
    put:
      operationId: updateSiteDetails
      summary: Set the site's name and time zone.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteDetails' }
      responses:
        '204': { description: Saved. }
  /site/trial:
    put:
      operationId: updateSiteTrial
      summary: Set the details of the trial, which its sites share. Only the lead site may.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteTrial' }
      responses:
        '204': { description: Saved. }
  /site/contacts:
    put:
      operationId: updateSiteContacts
      summary: Set what participants see. A staff, 24-hour or emergency number cannot be cleared.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteContacts' }
      responses:
        '204': { description: Saved. }
  /site/alert-settings:
    put:
      operationId: updateSiteAlertSettings
      summary: Set the alert thresholds and the escalation.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteAlertSettings' }
      responses:
        '204': { description: Saved. }
  /site/content-approval:
    put:
      operationId: updateSiteContentApproval
      summary: Record the investigator's approval of the clinical content.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteContentApproval' }
      responses:
        '204': { description: Saved. }
  /site/staff:
    get:
      operationId: listSiteStaff
      summary: The site's staff by name, deactivated members last.
      x-access: coordinator
      responses:
        '200':
          description: The staff.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SiteStaffMember' } }
    post:
      operationId: inviteSiteStaff
      summary: Create a staff account and e-mail an invitation.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteStaffInvitation' }
      responses:
        '200':
          description: The new account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteCreatedResource' }
  /site/staff/{accountId}:
    put:
      operationId: renameSiteStaff
      summary: Correct a staff member's name.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/StaffAccountId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteStaffName' }
      responses:
        '204': { description: Saved. }
  /site/staff/{accountId}/invitation:
    post:
      operationId: resendSiteStaffInvitation
      summary: E-mail the invitation again.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/StaffAccountId'
      responses:
        '204': { description: Queued. }
  /site/staff/{accountId}/deactivation:
    post:
      operationId: deactivateSiteStaff
      summary: End a staff member's access. Answers 409 `last_clinician` or `last_coordinator` if she is needed.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/StaffAccountId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteChangeReason' }
      responses:
        '204': { description: Deactivated. }
  /site/staff/{accountId}/reactivation:
    post:
      operationId: reactivateSiteStaff
      summary: Restore a staff member's access, but not her care teams.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/StaffAccountId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteChangeReason' }
      responses:
        '204': { description: Reactivated. }
  /site/staff/{accountId}/reassignment:
    post:
      operationId: reassignCareTeams
      summary: Add a colleague to the care teams of a clinician's active and suspended participants.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/StaffAccountId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CareTeamReassignment' }
      responses:
        '200':
          description: Reassigned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareTeamChangeCount' }
  /site/staff/{accountId}/cover:
    delete:
      operationId: endCareTeamCover
      summary: Remove a clinician from the care teams that she joined as cover, unless she is the only member.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/StaffAccountId'
      responses:
        '200':
          description: Ended.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CareTeamChangeCount' }
  /participants/{participantId}/contact:
    put:
      operationId: updateParticipantContact
      summary: Set a participant's name and phone number.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParticipantContactWrite' }
      responses:
        '204': { description: Saved. }
  /participants/{participantId}/care-team:
    get:
      operationId: listCareTeamClinicians
      summary: A participant's care team, by name.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The care team.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/CareTeamClinician' } }
    put:
      operationId: replaceCareTeam
      summary: Replace a participant's care team.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CareTeamWrite' }
      responses:
        '204': { description: Saved. }
  /participants/{participantId}/absences:
    get:
      operationId: listParticipantAbsences
      summary: A participant's absences, latest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The absences.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Absence' } }
    post:
      operationId: createAbsence
      summary: Record an absence, which pauses reminders and no-record flags but not alerts.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceWrite' }
      responses:
        '200':
          description: The new absence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteCreatedResource' }
  /participants/{participantId}/absences/{absenceId}:
    put:
      operationId: updateAbsence
      summary: Change an absence.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/AbsenceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbsenceWrite' }
      responses:
        '204': { description: Saved. }
    delete:
      operationId: deleteAbsence
      summary: Remove an absence.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/AbsenceId'
      responses:
        '204': { description: Removed. }
  /participants/{participantId}/email:
    put:
      operationId: changeParticipantEmail
      summary: Move a participant to a new e-mail address, and end her sessions.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParticipantEmailWrite' }
      responses:
        '204': { description: Saved. }
  /participants/{participantId}/sign-out:
    post:
      operationId: endParticipantSessions
      summary: End every session of a participant, as after a lost phone.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteChangeReason' }
      responses:
        '204': { description: Ended. }
components:
  parameters:
    StaffAccountId: { name: accountId, in: path, required: true, schema: { type: string, format: uuid } }
    AbsenceId: { name: absenceId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    SiteSettings:
      type: object
      required: [details, trial, isLeadSite, contacts, alertSettings, missingSteps]
      properties:
        details: { $ref: '#/components/schemas/SiteDetails' }
        trial: { $ref: '#/components/schemas/SiteTrial' }
        isLeadSite: { type: boolean, description: "True for the trial's first site, which alone may edit `trial`." }
        contacts: { $ref: '#/components/schemas/SiteContacts' }
        alertSettings: { $ref: '#/components/schemas/SiteAlertSettings' }
        contentApproval: { $ref: '#/components/schemas/SiteContentApproval' }
        missingSteps:
          description: The site cannot approve an applicant until this is empty.
          type: array
          items: { $ref: '#/components/schemas/SiteSetupStep' }
    SiteSetupStep:
      type: string
      enum: [urgent_phone, emergency_phone, staff_phone, content_approval, clinician]
    SiteDetails:
      type: object
      required: [name, timeZone]
      properties:
        name: { type: string, maxLength: 120 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    SiteTrial:
      type: object
      required: [registryId, title, overallStatus]
      properties:
        registryId: { type: string, maxLength: 32, description: An NCT number. }
        title: { type: string, maxLength: 600 }
        overallStatus: { $ref: '#/components/schemas/SiteTrialStatus' }
    SiteTrialStatus:
      description: The overall statuses of ClinicalTrials.gov.
      type: string
      enum:
        [NOT_YET_RECRUITING, RECRUITING, ENROLLING_BY_INVITATION, ACTIVE_NOT_RECRUITING, SUSPENDED, TERMINATED, COMPLETED, WITHDRAWN]
    SiteAlertSettings:
      type: object
      required: [thresholds, onCallEmail, urgentEscalationMinutes, emergencyEscalationMinutes]
      properties:
        thresholds: { $ref: '#/components/schemas/AlertThresholds' }
        onCallEmail: { type: string, maxLength: 254, description: May be empty. }
        urgentEscalationMinutes: { type: integer, minimum: 5, maximum: 240 }
        emergencyEscalationMinutes: { type: integer, minimum: 1, maximum: 60 }
    SiteContentApproval:
      type: object
      required: [approverName, approvedOn]
      properties:
        approverName: { type: string, maxLength: 120 }
        approvedOn: { type: string, format: date }
    SiteChangeReason:
      type: object
      required: [reason]
      properties:
        reason: { type: string, maxLength: 500 }
    SiteCreatedResource:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    SiteStaffMember:
      type: object
      required: [id, name, email, role, isActive, participantCount, soleParticipantCount, coverCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isActive: { type: boolean }
        participantCount: { type: integer, description: Active and suspended participants in her care. }
        soleParticipantCount: { type: integer, description: Active participants who have no other clinician. }
        coverCount: { type: integer, description: Care teams that she joined as cover. }
    SiteStaffInvitation:
      type: object
      required: [name, email, role]
      properties:
        name: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254 }
        role: { type: string, enum: [clinician, coordinator] }
    SiteStaffName:
      type: object
      required: [name]
      properties:
        name: { type: string, maxLength: 120 }
    CareTeamAccountIds:
      description: Active clinicians of the participant's site.
      type: array
      minItems: 1
      maxItems: 20
      uniqueItems: true
      items: { type: string, format: uuid }
    CareTeamWrite:
      type: object
      required: [careTeamIds]
      properties:
        careTeamIds: { $ref: '#/components/schemas/CareTeamAccountIds' }
    CareTeamClinician:
      type: object
      required: [id, name, email, isCover]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        isCover: { type: boolean }
    CareTeamReassignment:
      type: object
      required: [toAccountId, mode, reason]
      properties:
        toAccountId: { type: string, format: uuid }
        mode:
          description: With `cover` the clinician stays on her care teams; with `transfer` she leaves them.
          type: string
          enum: [cover, transfer]
        reason: { type: string, maxLength: 500 }
    CareTeamChangeCount:
      type: object
      required: [participantCount]
      properties:
        participantCount: { type: integer, description: The number of care teams that changed. }
    ParticipantContactWrite:
      type: object
      required: [name, phone]
      properties:
        name: { type: string, maxLength: 120 }
        phone: { type: string, maxLength: 32 }
    ParticipantEmailWrite:
      type: object
      required: [email, reason]
      properties:
        email: { type: string, maxLength: 254 }
        reason: { type: string, maxLength: 500 }
    AbsenceWrite:
      type: object
      required: [startDate, endDate, reason]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: Inclusive. }
        reason: { type: string, maxLength: 200 }
    Absence:
      allOf:
        - $ref: '#/components/schemas/AbsenceWrite'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
