# Code generated from backend/openapi/ by npm run generate. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Calendula API
  version: 0.3.0
  description: |
    Every operation declares `x-access`, which the server enforces before it reads the body:

    - `public`: no session.
    - `account`: any session, whatever the participant's status.
    - `applicant`: a patient who is not enrolled, is pending or was rejected.
    - `member`: an active participant or a staff member.
    - `patient`: an active participant.
    - `staff`: a clinician or a coordinator.
    - `coordinator`: a coordinator.

    A path with `{participantId}` answers 404 unless the caller may see that participant, and
    each GET on it is audited. A request body may be 1 MB, or the operation's `x-max-body-bytes`.
security:
  - bearerToken: []
  - sessionCookie: []
paths:
  /alerts:
    get:
      operationId: listAlerts
      summary: The caller's inbox. Open alerts come by urgency, then oldest first; acknowledged ones
        newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/AlertStatusFilter"
        - $ref: "#/components/parameters/CareListOffset"
        - $ref: "#/components/parameters/CareListLimit"
      responses:
        "200":
          description: A page of alerts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AlertPage"
        default:
          $ref: "#/components/responses/Problem"
  /alerts/count:
    get:
      operationId: countOpenAlerts
      summary: The number of open alerts that the caller may see.
      x-access: staff
      responses:
        "200":
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required:
                  - openCount
                properties:
                  openCount:
                    type: integer
        default:
          $ref: "#/components/responses/Problem"
  /alerts/{alertId}:
    get:
      operationId: getAlert
      summary: One alert.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/AlertId"
      responses:
        "200":
          description: The alert.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alert"
        default:
          $ref: "#/components/responses/Problem"
  /alerts/{alertId}/acknowledgement:
    post:
      operationId: acknowledgeAlert
      summary: Close an alert with its outcome.
      description: Answers 409 with `alert_changed` if `alertVersion` is stale, or with
        `alert_already_acknowledged`.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/AlertId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - alertVersion
                - outcome
              properties:
                alertVersion:
                  type: integer
                  minimum: 1
                  maximum: 1000000
                  description: The version that was on screen.
                outcome:
                  $ref: "#/components/schemas/AlertOutcome"
                note:
                  type: string
                  maxLength: 2000
                  x-go-type-skip-optional-pointer: true
      responses:
        "204":
          description: The alert is acknowledged.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/alerts:
    get:
      operationId: listParticipantAlerts
      summary: One participant's alerts, in the order of the inbox.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/AlertStatusFilter"
        - $ref: "#/components/parameters/CareListOffset"
        - $ref: "#/components/parameters/CareListLimit"
      responses:
        "200":
          description: A page of alerts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AlertPage"
        default:
          $ref: "#/components/responses/Problem"
  /audit/events:
    get:
      operationId: listAuditEvents
      summary: One page of the site's audit trail, newest first. Dates are in the site's time zone.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ScopeParticipantCode"
        - $ref: "#/components/parameters/ScopeFrom"
        - $ref: "#/components/parameters/ScopeTo"
        - $ref: "#/components/parameters/AuditActions"
        - $ref: "#/components/parameters/AuditStaffId"
        - name: before
          in: query
          description: The previous page's `nextBefore`.
          schema:
            type: integer
            format: int64
            minimum: 1
            maximum: 9007199254740991
      responses:
        "200":
          description: The page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditPage"
        default:
          $ref: "#/components/responses/Problem"
  /audit/filters:
    get:
      operationId: getAuditFilters
      summary: The actions and staff by which the site's audit trail can be filtered.
      x-access: coordinator
      responses:
        "200":
          description: The values.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditFilters"
        default:
          $ref: "#/components/responses/Problem"
  /audit/participants:
    get:
      operationId: searchAuditParticipants
      summary: The first 20 of the site's participants, of any status, whose code or name contains `search`.
      x-access: coordinator
      parameters:
        - name: search
          in: query
          schema:
            type: string
            maxLength: 120
          x-go-type-skip-optional-pointer: true
        - name: isApproved
          in: query
          description: True leaves out applicants who were never approved.
          schema:
            type: boolean
          x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: The matches, by code.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/AuditParticipant"
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - email
              properties:
                email:
                  type: string
                  maxLength: 254
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - email
                - code
              properties:
                email:
                  type: string
                  maxLength: 254
                code:
                  type: string
                  pattern: ^[0-9]{6}$
                client:
                  $ref: "#/components/schemas/ClientKind"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Problem"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the current session and close its sockets.
      x-access: account
      responses:
        "204":
          description: Signed out.
        default:
          $ref: "#/components/responses/Problem"
  /me:
    get:
      operationId: getAccount
      summary: The caller's account, status and site.
      x-access: account
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Problem"
  /calls:
    get:
      operationId: getCallOverview
      summary: Whether calls are set up, and the calls that need the caller's attention.
      x-access: member
      responses:
        "200":
          description: The overview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallOverview"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: startCall
      summary: Create a private, expiring room and ring the other side for 45 seconds.
      description: |
        Answers 503 `calls_unavailable` when no Daily key is set, and 409 `call_in_progress` while
        someone else has a call with the participant. If Daily fails, it records the call as missed
        and answers 502 `call_failed`.
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - mode
              properties:
                mode:
                  $ref: "#/components/schemas/CallMode"
                participantId:
                  type: string
                  format: uuid
                  description: Required from staff. A patient calls her care team.
      responses:
        "201":
          description: The call is ringing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallTicket"
        default:
          $ref: "#/components/responses/Problem"
  /calls/{callId}:
    get:
      operationId: getCall
      summary: One call.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "200":
          description: The call.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Call"
        default:
          $ref: "#/components/responses/Problem"
  /calls/{callId}/delivery:
    post:
      operationId: confirmCallDelivery
      summary: Report that a device of the called side is ringing.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "204":
          description: Recorded.
        default:
          $ref: "#/components/responses/Problem"
  /calls/{callId}/join:
    post:
      operationId: joinCall
      summary: Answer a ringing call, or return to one's own open call.
      description: Answers 409 `call_taken` if a colleague has the call, and 409 `call_over` once it has
        finished.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - mode
              properties:
                mode:
                  $ref: "#/components/schemas/CallMode"
      responses:
        "200":
          description: The call, which is a voice call from now on if `mode` was `voice`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallTicket"
        default:
          $ref: "#/components/responses/Problem"
  /calls/{callId}/end:
    post:
      operationId: endCall
      summary: Hang up, cancel or decline, and close the room.
      description: It changes nothing for a finished call, or for staff who are not on the call.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/CallId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - hasFailed
              properties:
                hasFailed:
                  type: boolean
                  description: The two sides could not connect, so the call counts as missed.
      responses:
        "200":
          description: The call.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Call"
        default:
          $ref: "#/components/responses/Problem"
  /calls/{callId}/resolve:
    post:
      operationId: resolveMissedCall
      summary: As the called side, clear this missed call and the earlier ones.
      x-access: member
      parameters:
        - $ref: "#/components/parameters/CallId"
      responses:
        "204":
          description: Cleared.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/calls:
    get:
      operationId: listParticipantCalls
      summary: A participant's calls, newest first, 25 a page.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - name: before
          in: query
          description: The previous page's `nextBefore`.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CallPage"
        default:
          $ref: "#/components/responses/Problem"
  /catalogue:
    get:
      operationId: getCatalogue
      summary: The site's symptom catalogue.
      x-access: member
      parameters:
        - name: version
          in: query
          description: Defaults to the latest version.
          schema:
            type: integer
            minimum: 1
            maximum: 1000000
      responses:
        "200":
          description: The catalogue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Catalogue"
        default:
          $ref: "#/components/responses/Problem"
  /catalogue/versions:
    post:
      operationId: createCatalogueVersion
      summary: Store a new version in which one symptom is replaced.
      description: Every question and option id of the symptom must be kept; `isRetired` removes one from
        the form. A change that weakens an alert rule answers 422 `approval_required` without
        `approval`.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CatalogueChange"
      responses:
        "201":
          description: The latest version.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Catalogue"
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - participantCode
                - birthDate
                - privacyNoticeVersion
                - timeZone
              properties:
                participantCode:
                  type: string
                  minLength: 1
                  maxLength: 64
                birthDate:
                  type: string
                  format: date
                privacyNoticeVersion:
                  type: integer
                  minimum: 1
                  maximum: 10000
                timeZone:
                  $ref: "#/components/schemas/TimeZone"
      responses:
        "200":
          description: The account, now pending.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Problem"
  /enrolments:
    get:
      operationId: listEnrolments
      summary: One page of the site's applicants and participants. Those waiting are oldest first, the
        rest newest first.
      x-access: coordinator
      parameters:
        - name: group
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/EnrolmentGroup"
        - name: search
          in: query
          description: Part of a code, name or e-mail address.
          schema:
            type: string
            maxLength: 254
        - name: page
          in: query
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 100000
      responses:
        "200":
          description: The page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EnrolmentPage"
        default:
          $ref: "#/components/responses/Problem"
  /enrolments/counts:
    get:
      operationId: countEnrolments
      summary: The size of each group.
      x-access: coordinator
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EnrolmentCounts"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/enrolment:
    get:
      operationId: getEnrolment
      summary: A participant's contact details and status, with the actions that the caller may take.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The enrolment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Enrolment"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/approval:
    post:
      operationId: approveEnrolment
      summary: Make a pending applicant active. Answers 409 `site_not_ready` until the site is set up.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
                - phone
                - careTeamIds
              properties:
                name:
                  type: string
                  maxLength: 120
                phone:
                  type: string
                  maxLength: 32
                careTeamIds:
                  $ref: "#/components/schemas/CareTeamAccountIds"
                reason:
                  type: string
                  maxLength: 500
      responses:
        "204":
          description: Approved.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/status-changes:
    post:
      operationId: changeEnrolmentStatus
      summary: Take any action but `approve`. A clinician may only `complete`.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - action
                - reason
              properties:
                action:
                  $ref: "#/components/schemas/EnrolmentAction"
                reason:
                  type: string
                  maxLength: 500
                  description: An applicant reads the reason for her rejection.
      responses:
        "204":
          description: Changed.
        default:
          $ref: "#/components/responses/Problem"
  /withdrawal-requests:
    post:
      operationId: requestWithdrawal
      summary: Ask to leave the trial. The participant stays active until a coordinator withdraws her.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WithdrawalRequestWrite"
      responses:
        "200":
          description: Stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
  /entries:
    post:
      operationId: saveEntry
      summary: Store one immutable revision of a day's entry.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EntryWrite"
      responses:
        "200":
          description: The revision is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EntryReceipt"
        default:
          $ref: "#/components/responses/Problem"
    get:
      operationId: listEntries
      summary: The caller's entries, newest first.
      x-access: patient
      parameters:
        - name: before
          in: query
          description: Exclusive.
          schema:
            type: string
            format: date
        - name: limit
          in: query
          description: Defaults to 90.
          schema:
            type: integer
            minimum: 1
            maximum: 400
      responses:
        "200":
          description: The entries.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Entry"
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - id
                - file
              properties:
                id:
                  type: string
                  format: uuid
                file:
                  type: string
                  format: binary
      responses:
        "200":
          description: The photo is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
  /photos/{photoId}:
    get:
      operationId: getPhoto
      summary: A photo, for its participant and the staff who may see her.
      x-access: member
      parameters:
        - name: photoId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The image.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /exports:
    get:
      operationId: listExports
      summary: The site's 10 latest finished or interrupted exports.
      x-access: coordinator
      responses:
        "200":
          description: The exports, newest first.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/ExportRecord"
        default:
          $ref: "#/components/responses/Problem"
  /exports/counts:
    get:
      operationId: countExportRecords
      summary: What an export with these parameters would hold.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ScopeParticipantCode"
        - $ref: "#/components/parameters/ScopeFrom"
        - $ref: "#/components/parameters/ScopeTo"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExportCounts"
        default:
          $ref: "#/components/responses/Problem"
  /exports/trial-data:
    get:
      operationId: exportTrialData
      summary: Stream the records of the site's approved participants. Dates are the participants' own.
      description: Answers 429 `export_busy` while the instance runs two other exports. A later failure
        aborts the connection.
      x-access: coordinator
      parameters:
        - name: format
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ExportFormat"
        - $ref: "#/components/parameters/ScopeParticipantCode"
        - $ref: "#/components/parameters/ScopeFrom"
        - $ref: "#/components/parameters/ScopeTo"
      responses:
        "200":
          description: The archive.
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /exports/audit-trail:
    get:
      operationId: exportAuditTrail
      summary: Stream the events that `listAuditEvents` lists, as CSV. It fails as `exportTrialData` does.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ScopeParticipantCode"
        - $ref: "#/components/parameters/ScopeFrom"
        - $ref: "#/components/parameters/ScopeTo"
        - $ref: "#/components/parameters/AuditActions"
        - $ref: "#/components/parameters/AuditStaffId"
      responses:
        "200":
          description: The archive.
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /guidance:
    get:
      operationId: listGuidance
      summary: The site's published guidance, in display order.
      x-access: member
      parameters:
        - name: If-None-Match
          in: header
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: The guidance.
          headers:
            ETag:
              required: true
              schema:
                type: string
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Guidance"
        "304":
          description: The caller's copy is current.
          headers:
            ETag:
              required: true
              schema:
                type: string
            Cache-Control:
              required: true
              schema:
                type: string
        default:
          $ref: "#/components/responses/Problem"
  /guidance/items:
    get:
      operationId: listGuidanceItems
      summary: Every item of the site at its latest version, in display order.
      x-access: coordinator
      responses:
        "200":
          description: The items.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/GuidanceItem"
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - content
                - shouldPublish
              properties:
                content:
                  $ref: "#/components/schemas/GuidanceContent"
                shouldPublish:
                  type: boolean
      responses:
        "201":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GuidanceItem"
        default:
          $ref: "#/components/responses/Problem"
  /guidance/items/{guidanceId}:
    put:
      operationId: updateGuidanceItem
      summary: Store changed content as a new version. Patients get it only if `shouldPublish` is true.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/GuidanceId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - baseVersion
                - content
                - shouldPublish
              properties:
                baseVersion:
                  $ref: "#/components/schemas/GuidanceVersionNumber"
                content:
                  $ref: "#/components/schemas/GuidanceContent"
                shouldPublish:
                  type: boolean
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GuidanceItem"
        default:
          $ref: "#/components/responses/Problem"
  /guidance/items/{guidanceId}/retirement:
    post:
      operationId: retireGuidanceItem
      summary: Stop giving an item to patients. Publishing it again restores it.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/GuidanceId"
      responses:
        "204":
          description: The item is retired.
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - guidanceIds
              properties:
                guidanceIds:
                  type: array
                  minItems: 1
                  maxItems: 500
                  uniqueItems: true
                  items:
                    type: string
                    format: uuid
      responses:
        "204":
          description: The order is stored.
        default:
          $ref: "#/components/responses/Problem"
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
              required:
                - approval
                - items
              properties:
                approval:
                  $ref: "#/components/schemas/GuidanceApproval"
                items:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items:
                    $ref: "#/components/schemas/GuidanceReference"
      responses:
        "204":
          description: The approval is recorded.
        default:
          $ref: "#/components/responses/Problem"
  /guidance/media:
    post:
      operationId: uploadGuidanceMedia
      summary: Store a PNG or JPEG of at most 10 MB, or an MP4 of at most 200 MB.
      x-access: coordinator
      x-max-body-bytes: 209780736
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/GuidanceMediaKind"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The file is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GuidanceMedia"
        default:
          $ref: "#/components/responses/Problem"
  /guidance/media/{mediaId}:
    get:
      operationId: getGuidanceMedia
      summary: An image or a video of the caller's site, whole or by byte range.
      x-access: member
      parameters:
        - name: mediaId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GuidanceMediaId"
        - name: Range
          in: header
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "416":
          description: The range is outside the file.
        default:
          $ref: "#/components/responses/Problem"
  /missions:
    get:
      operationId: listMissionCompletions
      summary: The missions that the caller completed from yesterday on.
      x-access: patient
      responses:
        "200":
          description: The completions.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/MissionCompletion"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: completeMission
      summary: Mark the mission `(date, guidanceId)` as done. The first completion is kept.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MissionWrite"
      responses:
        "200":
          description: The completion is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/missions:
    get:
      operationId: listParticipantMissions
      summary: The missions of 14 recorded days, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - name: before
          in: query
          description: Exclusive.
          schema:
            type: string
            format: date
      responses:
        "200":
          description: A page of days.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MissionPage"
        default:
          $ref: "#/components/responses/Problem"
  /participants:
    get:
      operationId: listParticipants
      summary: The approved participants whom the caller may see, most urgent first.
      x-access: staff
      parameters:
        - name: search
          in: query
          description: Part of a code or a name.
          schema:
            type: string
            maxLength: 120
        - name: isUnreviewed
          in: query
          description: Only those with an entry that the caller has not reviewed.
          schema:
            type: boolean
          x-go-type-skip-optional-pointer: true
        - name: hasTreatmentThisWeek
          in: query
          description: Only those with a cycle that starts from this Monday to Sunday.
          schema:
            type: boolean
          x-go-type-skip-optional-pointer: true
        - $ref: "#/components/parameters/CareListOffset"
        - $ref: "#/components/parameters/CareListLimit"
      responses:
        "200":
          description: A page of participants.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ParticipantPage"
        default:
          $ref: "#/components/responses/Problem"
  /caseload:
    get:
      operationId: getCaseload
      summary: Figures over the participants whom the caller may see.
      x-access: staff
      responses:
        "200":
          description: The figures.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Caseload"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}:
    get:
      operationId: getParticipant
      summary: One participant.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The participant.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ParticipantDetail"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/timeline:
    get:
      operationId: getTimeline
      summary: A participant's entries with all their revisions and annotations, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - name: before
          in: query
          description: Exclusive.
          schema:
            type: string
            format: date
        - $ref: "#/components/parameters/CareListLimit"
      responses:
        "200":
          description: A page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimelinePage"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/review:
    put:
      operationId: reviewDiary
      summary: Record that the caller has read the participant's entries.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - reviewedThrough
              properties:
                reviewedThrough:
                  type: string
                  format: date-time
                  description: The `diaryUpdatedAt` of the timeline that was on screen.
      responses:
        "204":
          description: The review is stored.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/entries/{entryId}/annotations:
    post:
      operationId: annotateEntry
      summary: Add a permanent staff note to an entry, which itself stays unchanged.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - name: entryId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - text
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 2000
      responses:
        "204":
          description: The annotation is stored.
        default:
          $ref: "#/components/responses/Problem"
  /passkeys:
    get:
      operationId: listPasskeys
      summary: The caller's passkeys, oldest first.
      x-access: member
      responses:
        "200":
          description: At most 10 passkeys.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: registerPasskey
      summary: Store the credential that an authenticator created for a challenge.
      x-access: member
      x-max-body-bytes: 65536
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - challengeId
                - credential
                - name
              properties:
                challengeId:
                  type: string
                  format: uuid
                credential:
                  $ref: "#/components/schemas/PasskeyJson"
                name:
                  type: string
                  minLength: 1
                  maxLength: 60
                  description: The device that created it.
      responses:
        "201":
          description: The passkey.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Problem"
  /passkeys/challenge:
    post:
      operationId: beginPasskeyRegistration
      summary: Issue the options for creating a passkey.
      x-access: member
      responses:
        "200":
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Problem"
  /passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      summary: Remove one of the caller's passkeys.
      x-access: member
      parameters:
        - name: passkeyId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Problem"
  /auth/passkey/challenge:
    post:
      operationId: beginPasskeySignIn
      summary: Issue the options for signing in. The passkey names its account, so no address is needed.
      x-access: public
      responses:
        "200":
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Problem"
  /auth/passkey/verify:
    post:
      operationId: verifyPasskeySignIn
      summary: Exchange a signed challenge for a session. The app receives a token, the portal a cookie.
      x-access: public
      x-max-body-bytes: 65536
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - challengeId
                - credential
                - client
              properties:
                challengeId:
                  type: string
                  format: uuid
                credential:
                  $ref: "#/components/schemas/PasskeyJson"
                client:
                  $ref: "#/components/schemas/ClientKind"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Problem"
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: The iOS apps that may use this host's passkeys.
      x-access: public
      responses:
        "200":
          description: The association file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AppleAppSiteAssociation"
        default:
          $ref: "#/components/responses/Problem"
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: The Android app that may use this host's passkeys.
      x-access: public
      responses:
        "200":
          description: The association file.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/AndroidAssetLink"
        default:
          $ref: "#/components/responses/Problem"
  /readings:
    post:
      operationId: saveReading
      summary: Store a blood pressure reading, and alert the care team if it is urgent.
      description: A reading with the `deviceSerial` and `deviceTime` of a stored one is acknowledged and
        ignored.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReadingWrite"
      responses:
        "200":
          description: The reading is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
    get:
      operationId: listOwnReadings
      summary: The caller's readings, newest first.
      x-access: patient
      parameters:
        - $ref: "#/components/parameters/ReadingCursor"
        - $ref: "#/components/parameters/ReadingLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReadingPage"
        default:
          $ref: "#/components/responses/Problem"
  /readings/steps:
    post:
      operationId: saveStepTotals
      summary: Overwrite daily step totals by date.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StepTotalsWrite"
      responses:
        "200":
          description: The totals are stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
    get:
      operationId: listOwnStepTotals
      summary: The caller's latest 400 daily step totals, newest first.
      x-access: patient
      responses:
        "200":
          description: The totals.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/StepTotal"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/readings:
    get:
      operationId: listParticipantReadings
      summary: A participant's readings, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ReadingCursor"
        - $ref: "#/components/parameters/ReadingLimit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReadingPage"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/vitals:
    get:
      operationId: getParticipantVitals
      summary: A participant's daily mean readings and step totals, up to her today.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - name: dayCount
          in: query
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 366
      responses:
        "200":
          description: One item a day, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vitals"
        default:
          $ref: "#/components/responses/Problem"
  /reports:
    get:
      operationId: listReports
      summary: The reports of the caller's cycles that have begun, newest first.
      x-access: patient
      responses:
        "200":
          description: The reports.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/CycleReport"
        default:
          $ref: "#/components/responses/Problem"
  /reports/{cycleId}:
    get:
      operationId: getReport
      summary: The report of a cycle that has begun, for its participant and the staff who may see her.
      x-access: member
      parameters:
        - name: cycleId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CycleReport"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/reports:
    get:
      operationId: listParticipantReports
      summary: The participant's cycles that have a report, newest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The cycles.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Cycle"
        default:
          $ref: "#/components/responses/Problem"
  /roster:
    get:
      operationId: listRosterRows
      summary: One page of the site's roster, by participant code.
      x-access: coordinator
      parameters:
        - name: search
          in: query
          description: Part of a code or name.
          schema:
            type: string
            maxLength: 254
        - name: page
          in: query
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 100000
      responses:
        "200":
          description: The page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createRosterRow
      summary: Add one row. A code is unique across sites.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RosterRowWrite"
      responses:
        "200":
          description: The new row.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SiteCreatedResource"
        default:
          $ref: "#/components/responses/Problem"
  /roster/{rowId}:
    put:
      operationId: updateRosterRow
      summary: Change a row. Answers 409 `row_claimed` once someone has enrolled with it.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/RosterRowId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RosterRowWrite"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteRosterRow
      summary: Remove a row. Answers 409 `row_claimed` once someone has enrolled with it.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/RosterRowId"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Problem"
  /roster-imports/preview:
    post:
      operationId: previewRosterImport
      summary: Report what importing a CSV or XLSX file would change, or its faults. Stores nothing.
      x-access: coordinator
      x-max-body-bytes: 10485760
      parameters:
        - $ref: "#/components/parameters/RosterDateOrderParameter"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterImportPreview"
        default:
          $ref: "#/components/responses/Problem"
  /roster-imports:
    post:
      operationId: importRoster
      summary: Import a CSV or XLSX file, all or nothing. Repeating an import changes nothing.
      x-access: coordinator
      x-max-body-bytes: 10485760
      parameters:
        - $ref: "#/components/parameters/RosterDateOrderParameter"
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "200":
          description: Imported.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterImportCounts"
        default:
          $ref: "#/components/responses/Problem"
  /cycles:
    get:
      operationId: listCycles
      summary: The caller's cycles, by start date.
      x-access: patient
      responses:
        "200":
          description: The cycles.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Cycle"
        default:
          $ref: "#/components/responses/Problem"
  /recorded-dates:
    get:
      operationId: listRecordedDates
      summary: Every date on which the caller has an entry, oldest first.
      x-access: patient
      responses:
        "200":
          description: The dates.
          content:
            application/json:
              schema:
                type: array
                items:
                  type: string
                  format: date
        default:
          $ref: "#/components/responses/Problem"
  /events:
    get:
      operationId: listCalendarEvents
      summary: The caller's trial, visit and personal events, by start.
      x-access: patient
      responses:
        "200":
          description: The events.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/CalendarEvent"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: savePersonalEvent
      summary: Add, replace or delete a personal event. A trial or visit event answers 403
        `event_read_only`.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PersonalEventWrite"
      responses:
        "200":
          description: The write is applied.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/cycles:
    get:
      operationId: listParticipantCycles
      summary: A participant's cycles, by start date.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The cycles.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Cycle"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: planCycles
      summary: Add a block of consecutive cycles. An overlap answers 409 `cycle_overlap`.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CycleBlock"
      responses:
        "200":
          description: All of the participant's cycles.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Cycle"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/cycles/{cycleId}:
    put:
      operationId: updateCycle
      summary: Change one cycle. Its repeating events follow it.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ScheduleCycleId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CycleDetails"
      responses:
        "204":
          description: The cycle is changed.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/cycles/{cycleId}/postponement:
    get:
      operationId: previewCyclePostponement
      summary: What postponing a cycle to `startDate` would move. It changes nothing.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ScheduleCycleId"
        - name: startDate
          in: query
          required: true
          schema:
            type: string
            format: date
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CyclePostponementPreview"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: postponeCycle
      summary: Move a cycle, all later ones and their events by the same number of days.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ScheduleCycleId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CyclePostponement"
      responses:
        "204":
          description: The cycles are moved.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/cycles/{cycleId}/cancellation:
    post:
      operationId: cancelCycles
      summary: Delete a cycle and all later ones, with their upcoming repeating events.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ScheduleCycleId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CycleCancellation"
      responses:
        "204":
          description: The cycles are deleted.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/events:
    get:
      operationId: listScheduledEvents
      summary: A participant's trial and visit events, by start.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The events.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/ScheduledEvent"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/events/{eventId}:
    put:
      operationId: updateScheduledEvent
      summary: Change a trial or visit event.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ScheduledEventId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduledEventChange"
      responses:
        "204":
          description: The event is changed.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteScheduledEvent
      summary: Delete a trial or visit event.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/ScheduledEventId"
        - name: includesLater
          in: query
          description: Also deletes the later occurrences, and ends the series.
          schema:
            type: boolean
      responses:
        "204":
          description: The event is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /schedule:
    get:
      operationId: listAgenda
      summary: A page of the trial and visit events of the active participants whom the caller may see, by
        start.
      x-access: staff
      parameters:
        - name: from
          in: query
          required: true
          description: A date in the site's time zone.
          schema:
            type: string
            format: date
        - name: dayCount
          in: query
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 42
        - name: afterStart
          in: query
          description: The `start` of the previous page's last event.
          schema:
            type: string
            format: date-time
        - name: afterId
          in: query
          description: The `id` of the previous page's last event.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: Up to 100 events.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScheduleAgendaPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: scheduleEvents
      summary: Add an event for each participant, or for none if one is refused.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ScheduleRequest"
      responses:
        "200":
          description: The events are added.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ScheduleResult"
        default:
          $ref: "#/components/responses/Problem"
  /site:
    get:
      operationId: getSiteSettings
      summary: The site's settings, and the set-up steps that remain.
      x-access: coordinator
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SiteSettings"
        default:
          $ref: "#/components/responses/Problem"
  /site/details:
    put:
      operationId: updateSiteDetails
      summary: Set the site's name and time zone.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteDetails"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /site/trial:
    put:
      operationId: updateSiteTrial
      summary: Set the details of the trial, which its sites share. Only the lead site may.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteTrial"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /site/contacts:
    put:
      operationId: updateSiteContacts
      summary: Set what participants see. A staff, 24-hour or emergency number cannot be cleared.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteContacts"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /site/alert-settings:
    put:
      operationId: updateSiteAlertSettings
      summary: Set the alert thresholds and the escalation.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteAlertSettings"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /site/content-approval:
    put:
      operationId: updateSiteContentApproval
      summary: Record the investigator's approval of the clinical content.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteContentApproval"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /site/staff:
    get:
      operationId: listSiteStaff
      summary: The site's staff by name, deactivated members last.
      x-access: coordinator
      responses:
        "200":
          description: The staff.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/SiteStaffMember"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: inviteSiteStaff
      summary: Create a staff account and e-mail an invitation.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteStaffInvitation"
      responses:
        "200":
          description: The new account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SiteCreatedResource"
        default:
          $ref: "#/components/responses/Problem"
  /site/staff/{accountId}:
    put:
      operationId: renameSiteStaff
      summary: Correct a staff member's name.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/StaffAccountId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteStaffName"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /site/staff/{accountId}/invitation:
    post:
      operationId: resendSiteStaffInvitation
      summary: E-mail the invitation again.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/StaffAccountId"
      responses:
        "204":
          description: Queued.
        default:
          $ref: "#/components/responses/Problem"
  /site/staff/{accountId}/deactivation:
    post:
      operationId: deactivateSiteStaff
      summary: End a staff member's access. Answers 409 `last_clinician` or `last_coordinator` if she is
        needed.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/StaffAccountId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteChangeReason"
      responses:
        "204":
          description: Deactivated.
        default:
          $ref: "#/components/responses/Problem"
  /site/staff/{accountId}/reactivation:
    post:
      operationId: reactivateSiteStaff
      summary: Restore a staff member's access, but not her care teams.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/StaffAccountId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteChangeReason"
      responses:
        "204":
          description: Reactivated.
        default:
          $ref: "#/components/responses/Problem"
  /site/staff/{accountId}/reassignment:
    post:
      operationId: reassignCareTeams
      summary: Add a colleague to the care teams of a clinician's active and suspended participants.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/StaffAccountId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CareTeamReassignment"
      responses:
        "200":
          description: Reassigned.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CareTeamChangeCount"
        default:
          $ref: "#/components/responses/Problem"
  /site/staff/{accountId}/cover:
    delete:
      operationId: endCareTeamCover
      summary: Remove a clinician from the care teams that she joined as cover, unless she is the only
        member.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/StaffAccountId"
      responses:
        "200":
          description: Ended.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CareTeamChangeCount"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/contact:
    put:
      operationId: updateParticipantContact
      summary: Set a participant's name and phone number.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ParticipantContactWrite"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/care-team:
    get:
      operationId: listCareTeamClinicians
      summary: A participant's care team, by name.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The care team.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/CareTeamClinician"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: replaceCareTeam
      summary: Replace a participant's care team.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CareTeamWrite"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/absences:
    get:
      operationId: listParticipantAbsences
      summary: A participant's absences, latest first.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The absences.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Absence"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createAbsence
      summary: Record an absence, which pauses reminders and no-record flags but not alerts.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AbsenceWrite"
      responses:
        "200":
          description: The new absence.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SiteCreatedResource"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/absences/{absenceId}:
    put:
      operationId: updateAbsence
      summary: Change an absence.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/AbsenceId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AbsenceWrite"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteAbsence
      summary: Remove an absence.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
        - $ref: "#/components/parameters/AbsenceId"
      responses:
        "204":
          description: Removed.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/email:
    put:
      operationId: changeParticipantEmail
      summary: Move a participant to a new e-mail address, and end her sessions.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ParticipantEmailWrite"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/sign-out:
    post:
      operationId: endParticipantSessions
      summary: End every session of a participant, as after a lost phone.
      x-access: coordinator
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SiteChangeReason"
      responses:
        "204":
          description: Ended.
        default:
          $ref: "#/components/responses/Problem"
  /surveys:
    get:
      operationId: listSurveys
      summary: The caller's surveys by due date, with the question sets that she needs to answer them
        offline.
      x-access: patient
      responses:
        "200":
          description: The surveys.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: saveSurvey
      summary: Store a draft or a submission. The window is judged by the local date of `recordedAt`.
      description: A submission outside the window is refused with `survey_closed`, and a second one with
        `survey_already_submitted`. A draft that can no longer apply is acknowledged and ignored.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SurveyWrite"
      responses:
        "200":
          description: The write is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WriteReceipt"
        default:
          $ref: "#/components/responses/Problem"
  /participants/{participantId}/surveys:
    get:
      operationId: listParticipantSurveys
      summary: A participant's surveys by due date. Only submitted ones have answers.
      x-access: staff
      parameters:
        - $ref: "#/components/parameters/ParticipantId"
      responses:
        "200":
          description: The surveys.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyList"
        default:
          $ref: "#/components/responses/Problem"
  /survey-question-sets:
    get:
      operationId: listSurveyQuestionSets
      summary: Up to 20 versions of the site's question set, newest first.
      x-access: coordinator
      parameters:
        - name: before
          in: query
          description: An exclusive version.
          schema:
            type: integer
            minimum: 2
            maximum: 1000000
      responses:
        "200":
          description: The versions.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/SurveyQuestionSet"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: publishSurveyQuestionSet
      summary: Add a version, which every survey that has no answers yet then uses.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SurveyQuestionSetWrite"
      responses:
        "200":
          description: The new version.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SurveyQuestionSet"
        default:
          $ref: "#/components/responses/Problem"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    sessionCookie:
      type: apiKey
      in: cookie
      name: calendula_session
  parameters:
    ParticipantId:
      name: participantId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    AlertId:
      name: alertId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    AlertStatusFilter:
      name: status
      in: query
      description: Defaults to `open`.
      schema:
        $ref: "#/components/schemas/AlertStatus"
    ScopeParticipantCode:
      name: participantCode
      in: query
      description: Defaults to the whole site.
      schema:
        type: string
        minLength: 1
        maxLength: 64
    ScopeFrom:
      name: from
      in: query
      description: Inclusive.
      schema:
        type: string
        format: date
    ScopeTo:
      name: to
      in: query
      description: Inclusive.
      schema:
        type: string
        format: date
    AuditActions:
      name: action
      in: query
      schema:
        type: array
        maxItems: 100
        items:
          type: string
          maxLength: 80
    AuditStaffId:
      name: staffId
      in: query
      description: The staff member who acted.
      schema:
        type: string
        format: uuid
    CallId:
      name: callId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    GuidanceId:
      name: guidanceId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    CareListOffset:
      name: offset
      in: query
      schema:
        type: integer
        minimum: 0
        maximum: 1000000
      x-go-type-skip-optional-pointer: true
    CareListLimit:
      name: limit
      in: query
      description: Defaults to 25.
      schema:
        type: integer
        minimum: 1
        maximum: 100
    ReadingCursor:
      name: before
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        format: uuid
    ReadingLimit:
      name: limit
      in: query
      description: Defaults to 100.
      schema:
        type: integer
        minimum: 1
        maximum: 200
    RosterRowId:
      name: rowId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    RosterDateOrderParameter:
      name: dateOrder
      in: query
      description: How to read dates such as 03/04/1961. Without it, a row of the file must settle the order.
      schema:
        $ref: "#/components/schemas/RosterDateOrder"
    ScheduleCycleId:
      name: cycleId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ScheduledEventId:
      name: eventId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    StaffAccountId:
      name: accountId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    AbsenceId:
      name: absenceId
      in: path
      required: true
      schema:
        type: string
        format: uuid
  responses:
    Problem:
      description: RFC 9457 problem details.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Problem:
      type: object
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
          description: Stable identifier that clients map to their wording.
        detail:
          type: string
        field:
          type: string
          description: The field at fault, such as `items.0.grade`.
    Grade:
      type: integer
      minimum: 0
      maximum: 4
    Urgency:
      type: string
      enum:
        - none
        - urgent
        - emergency
    TimeZone:
      type: string
      minLength: 1
      maxLength: 64
      description: IANA time zone name.
    WriteEnvelope:
      description: The fields of every write that the phone's sync queue sends.
      type: object
      required:
        - id
        - recordedAt
        - timeZone
        - sentAt
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the phone. A repeat returns the first result.
        recordedAt:
          type: string
          format: date-time
          description: The phone's time at saving, with its UTC offset.
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        sentAt:
          type: string
          format: date-time
          description: The phone's time at this attempt.
    WriteReceipt:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
          description: The id of the stored write.
    AlertStatus:
      type: string
      enum:
        - open
        - acknowledged
    AlertCause:
      type: object
      required:
        - key
        - urgency
        - severity
        - summary
      properties:
        key:
          type: string
          description: Identifies the cause across revisions, such as `fever:grade`.
        urgency:
          $ref: "#/components/schemas/Urgency"
        severity:
          type: number
          format: double
          description: Orders causes of one key; higher is worse.
        summary:
          type: string
          description: For staff, such as `Temperature 38.2 °C`.
        symptomId:
          type: string
    AlertOutcome:
      type: string
      enum:
        - advised_by_phone
        - clinic_visit
        - sent_to_hospital
        - already_in_care
        - not_reached
        - entered_by_mistake
        - other
    AlertPage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Alert"
        hasMore:
          type: boolean
    Alert:
      type: object
      required:
        - id
        - participant
        - status
        - urgency
        - version
        - causes
        - date
        - openedAt
        - escalationCount
        - photoIds
        - pendingPhotoIds
      properties:
        id:
          type: string
          format: uuid
        participant:
          $ref: "#/components/schemas/ParticipantIdentity"
        status:
          $ref: "#/components/schemas/AlertStatus"
        urgency:
          $ref: "#/components/schemas/Urgency"
        version:
          type: integer
          description: Incremented by each new or worse cause.
        causes:
          type: array
          items:
            $ref: "#/components/schemas/AlertCause"
          description: Most urgent first.
        entryId:
          type: string
          format: uuid
        readingId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          description: The entry's date, or the participant's date when a reading's alert opened.
        openedAt:
          type: string
          format: date-time
        escalatesAt:
          type: string
          format: date-time
          description: Present while the alert is open.
        escalationCount:
          type: integer
        photoIds:
          type: array
          items:
            type: string
            format: uuid
        pendingPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          description: Those of `photoIds` that the phone has not uploaded yet.
        acknowledgement:
          $ref: "#/components/schemas/AlertAcknowledgement"
        repeatOf:
          $ref: "#/components/schemas/AlertRepeat"
    AlertAcknowledgement:
      type: object
      required:
        - staffName
        - acknowledgedAt
        - outcome
        - note
      properties:
        staffName:
          type: string
        acknowledgedAt:
          type: string
          format: date-time
        outcome:
          $ref: "#/components/schemas/AlertOutcome"
        note:
          type: string
    AlertRepeat:
      description: The latest acknowledged alert that shares a cause, from the same day or the day before.
      type: object
      required:
        - date
        - acknowledgement
      properties:
        date:
          type: string
          format: date
        acknowledgement:
          $ref: "#/components/schemas/AlertAcknowledgement"
    AuditActor:
      type: object
      required:
        - id
        - role
        - name
      properties:
        id:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/Role"
        name:
          type: string
          description: A staff member's name, or a participant's code.
    AuditEvent:
      type: object
      required:
        - id
        - occurredAt
        - action
        - resourceId
        - reason
      properties:
        id:
          type: integer
          format: int64
        occurredAt:
          type: string
          format: date-time
        action:
          type: string
          description: "`resource.verb`, such as `entry.save`."
        actor:
          $ref: "#/components/schemas/AuditActor"
        participantCode:
          type: string
          x-go-type-skip-optional-pointer: true
        resourceId:
          type: string
        before:
          description: Any JSON value.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
        after:
          description: Any JSON value.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
        reason:
          type: string
    AuditPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEvent"
        nextBefore:
          type: integer
          format: int64
          description: Absent on the last page.
    AuditFilters:
      type: object
      required:
        - actions
        - staff
      properties:
        actions:
          type: array
          items:
            type: string
        staff:
          type: array
          items:
            $ref: "#/components/schemas/AuditActor"
    AuditParticipant:
      type: object
      required:
        - participantCode
        - name
      properties:
        participantCode:
          type: string
        name:
          type: string
    ClientKind:
      type: string
      enum:
        - app
        - portal
      description: Defaults to `app`.
    Role:
      type: string
      enum:
        - patient
        - clinician
        - coordinator
    ParticipantStatus:
      type: string
      enum:
        - pending
        - active
        - rejected
        - suspended
        - withdrawn
        - completed
    SignInResult:
      type: object
      required:
        - account
      properties:
        token:
          type: string
          description: Absent for the portal.
        account:
          $ref: "#/components/schemas/Account"
    Account:
      type: object
      required:
        - id
        - email
        - role
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        name:
          type: string
        participant:
          $ref: "#/components/schemas/OwnParticipant"
        site:
          $ref: "#/components/schemas/SiteProfile"
        sessionExpiresAt:
          type: string
          format: date-time
          description: For staff only. Use does not extend their sessions.
    OwnParticipant:
      type: object
      required:
        - id
        - participantCode
        - status
        - enrolledAt
        - absences
      properties:
        id:
          type: string
          format: uuid
        participantCode:
          type: string
        status:
          $ref: "#/components/schemas/ParticipantStatus"
        rejectionReason:
          type: string
        enrolledAt:
          type: string
          format: date-time
        withdrawalRequestedAt:
          type: string
          format: date-time
        absences:
          description: Recent and future absences, during which reminders pause.
          type: array
          items:
            $ref: "#/components/schemas/DateRange"
    DateRange:
      type: object
      required:
        - startDate
        - endDate
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
    SiteProfile:
      type: object
      required:
        - id
        - name
        - timeZone
        - contacts
        - thresholds
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        contacts:
          $ref: "#/components/schemas/SiteContacts"
        thresholds:
          $ref: "#/components/schemas/AlertThresholds"
    SiteContacts:
      description: A value is empty until the site sets it.
      type: object
      required:
        - staffName
        - staffPhone
        - staffEmail
        - urgentPhone
        - emergencyPhone
        - crisisPhone
        - staffedHours
      properties:
        staffName:
          type: string
          maxLength: 120
        staffPhone:
          type: string
          maxLength: 32
        staffEmail:
          type: string
          maxLength: 254
        urgentPhone:
          type: string
          maxLength: 32
          description: The 24-hour number.
        emergencyPhone:
          type: string
          maxLength: 32
        crisisPhone:
          type: string
          maxLength: 32
        staffedHours:
          type: string
          maxLength: 200
    AlertThresholds:
      description: A value at a threshold alerts, except `lowTemperatureCelsius`, which alerts below it.
      type: object
      required:
        - highTemperatureCelsius
        - lowTemperatureCelsius
        - highSystolic
        - highDiastolic
        - lowSystolic
        - highPulse
      properties:
        highTemperatureCelsius:
          type: number
          format: double
          minimum: 37
          maximum: 38
        lowTemperatureCelsius:
          type: number
          format: double
          minimum: 35
          maximum: 36.5
        highSystolic:
          type: integer
          minimum: 140
          maximum: 180
        highDiastolic:
          type: integer
          minimum: 90
          maximum: 110
        lowSystolic:
          type: integer
          minimum: 70
          maximum: 110
        highPulse:
          type: integer
          minimum: 90
          maximum: 150
    CallMode:
      type: string
      enum:
        - voice
        - video
    CallDirection:
      type: string
      enum:
        - to_patient
        - to_team
    CallStatus:
      type: string
      enum:
        - ringing
        - active
        - ended
        - missed
    CallMissReason:
      type: string
      enum:
        - no_answer
        - declined
        - cancelled
        - failed
    Call:
      type: object
      required:
        - id
        - participantId
        - participantCode
        - participantName
        - participantPhone
        - direction
        - mode
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        participantId:
          type: string
          format: uuid
        participantCode:
          type: string
        participantName:
          type: string
        participantPhone:
          type: string
        staffName:
          type: string
          description: Who called or answered.
        direction:
          $ref: "#/components/schemas/CallDirection"
        mode:
          $ref: "#/components/schemas/CallMode"
        status:
          $ref: "#/components/schemas/CallStatus"
        missReason:
          $ref: "#/components/schemas/CallMissReason"
        createdAt:
          type: string
          format: date-time
        ringDeliveredAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
          description: When the call was answered.
        endedAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
        resolvedByName:
          type: string
          description: The staff member who returned or cleared a missed call.
    CallTicket:
      description: What one person needs to join a call's room.
      type: object
      required:
        - call
        - roomName
        - roomUrl
        - token
      properties:
        call:
          $ref: "#/components/schemas/Call"
        roomName:
          type: string
        roomUrl:
          type: string
        token:
          type: string
    CallOverview:
      type: object
      required:
        - isAvailable
        - openCalls
      properties:
        isAvailable:
          type: boolean
        openCalls:
          description: The calls that are ringing for the caller, and her own open calls.
          type: array
          items:
            $ref: "#/components/schemas/Call"
        missedCall:
          $ref: "#/components/schemas/Call"
    CallPage:
      type: object
      required:
        - calls
      properties:
        calls:
          type: array
          items:
            $ref: "#/components/schemas/Call"
        nextBefore:
          type: string
          format: uuid
        unreturnedCall:
          $ref: "#/components/schemas/Call"
    CatalogueChange:
      type: object
      required:
        - baseVersion
        - symptom
      properties:
        baseVersion:
          type: integer
          minimum: 1
          maximum: 1000000
          description: The version that was edited.
        symptom:
          $ref: "#/components/schemas/Symptom"
        approval:
          $ref: "#/components/schemas/CatalogueApproval"
    CatalogueApproval:
      type: object
      required:
        - approverName
        - reason
      properties:
        approverName:
          type: string
          minLength: 1
          maxLength: 120
        reason:
          type: string
          minLength: 1
          maxLength: 1000
    Catalogue:
      type: object
      required:
        - version
        - symptoms
      properties:
        version:
          type: integer
        symptoms:
          type: array
          items:
            $ref: "#/components/schemas/Symptom"
    Identifier:
      type: string
      pattern: ^[a-z][a-z0-9_]{0,47}$
    SymptomGroup:
      type: string
      enum:
        - urgent
        - digestion
        - body
        - skin
        - mind
        - other
    Symptom:
      type: object
      required:
        - id
        - name
        - group
        - gradeAnchors
        - alertGrade
        - emergencyGrade
        - questions
      properties:
        id:
          $ref: "#/components/schemas/Identifier"
        name:
          type: string
          minLength: 1
          maxLength: 60
        group:
          $ref: "#/components/schemas/SymptomGroup"
        gradeAnchors:
          type: array
          minItems: 5
          maxItems: 5
          items:
            type: string
            minLength: 1
            maxLength: 160
        ctcaeTerm:
          type: string
          maxLength: 100
          description: The nearest CTCAE v5.0 term.
        ctcaeMaxGrade:
          type: integer
          minimum: 1
          maximum: 4
          description: Higher grades are outside CTCAE.
        alertGrade:
          type: integer
          minimum: 1
          maximum: 3
          description: The lowest grade that alerts.
        emergencyGrade:
          type: integer
          minimum: 1
          maximum: 5
          description: The lowest grade that is an emergency; 5 means none.
        questions:
          type: array
          maxItems: 16
          items:
            $ref: "#/components/schemas/Question"
    QuestionType:
      type: string
      enum:
        - single
        - multi
        - scale
        - text
        - number
      description: "`number` is a body temperature, judged by the thresholds of the site."
    Question:
      type: object
      required:
        - id
        - text
        - type
        - fromGrade
        - isRequired
      properties:
        id:
          $ref: "#/components/schemas/Identifier"
        text:
          type: string
          minLength: 1
          maxLength: 200
        type:
          $ref: "#/components/schemas/QuestionType"
        fromGrade:
          $ref: "#/components/schemas/Grade"
        isRequired:
          type: boolean
          description: The app asks for an answer. The server accepts an entry without one.
        options:
          type: array
          maxItems: 12
          items:
            $ref: "#/components/schemas/QuestionOption"
          x-go-type-skip-optional-pointer: true
        isRetired:
          type: boolean
          description: No longer asked. Answers to it stay valid.
          x-go-type-skip-optional-pointer: true
        min:
          type: integer
          minimum: 0
          maximum: 10
        max:
          type: integer
          minimum: 0
          maximum: 10
        minLabel:
          type: string
          maxLength: 40
        maxLabel:
          type: string
          maxLength: 40
    QuestionOption:
      type: object
      required:
        - id
        - label
      properties:
        id:
          $ref: "#/components/schemas/Identifier"
        label:
          type: string
          minLength: 1
          maxLength: 120
        isRetired:
          type: boolean
          description: No longer offered. Answers that name it stay valid.
          x-go-type-skip-optional-pointer: true
        alert:
          $ref: "#/components/schemas/OptionAlert"
    OptionAlert:
      type: object
      required:
        - urgency
        - fromGrade
        - summary
      properties:
        urgency:
          $ref: "#/components/schemas/Urgency"
        fromGrade:
          $ref: "#/components/schemas/Grade"
        summary:
          type: string
          minLength: 1
          maxLength: 120
          description: Names the cause to patient and staff.
        showsCrisisContact:
          type: boolean
          x-go-type-skip-optional-pointer: true
    EnrolmentGroup:
      description: A status, except `waiting`, which holds pending applicants and open withdrawal requests.
      type: string
      enum:
        - waiting
        - active
        - suspended
        - withdrawn
        - completed
        - rejected
    EnrolmentAction:
      type: string
      enum:
        - approve
        - reject
        - suspend
        - reinstate
        - withdraw
        - complete
        - dismiss_request
    Enrolment:
      type: object
      required:
        - participantId
        - participantCode
        - birthDate
        - name
        - phone
        - email
        - status
        - statusReason
        - statusChangedAt
        - enrolledAt
        - actions
      properties:
        participantId:
          type: string
          format: uuid
        participantCode:
          type: string
        birthDate:
          type: string
          format: date
        name:
          type: string
        phone:
          type: string
        email:
          type: string
        status:
          $ref: "#/components/schemas/ParticipantStatus"
        statusReason:
          type: string
        statusChangedAt:
          type: string
          format: date-time
        enrolledAt:
          type: string
          format: date-time
        approvedAt:
          type: string
          format: date-time
        withdrawalRequest:
          $ref: "#/components/schemas/WithdrawalRequest"
        actions:
          type: array
          items:
            $ref: "#/components/schemas/EnrolmentAction"
    EnrolmentPage:
      type: object
      required:
        - items
        - pageCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Enrolment"
        pageCount:
          type: integer
    EnrolmentCounts:
      type: object
      required:
        - waiting
        - active
        - suspended
        - withdrawn
        - completed
        - rejected
      properties:
        waiting:
          type: integer
        active:
          type: integer
        suspended:
          type: integer
        withdrawn:
          type: integer
        completed:
          type: integer
        rejected:
          type: integer
    WithdrawalRequest:
      type: object
      required:
        - requestedAt
        - note
      properties:
        requestedAt:
          type: string
          format: date-time
        note:
          type: string
    WithdrawalRequestWrite:
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          properties:
            note:
              type: string
              maxLength: 2000
    TemperatureUnit:
      type: string
      enum:
        - C
        - F
    Answer:
      description: "`optionIds` answers a single or multi question, `number` a scale, `number` with `unit`
        a temperature, and `text` a text question."
      type: object
      required:
        - questionId
      properties:
        questionId:
          type: string
          maxLength: 48
        optionIds:
          type: array
          maxItems: 12
          uniqueItems: true
          items:
            type: string
            maxLength: 48
          x-go-type-skip-optional-pointer: true
        number:
          type: number
          format: double
        unit:
          $ref: "#/components/schemas/TemperatureUnit"
        text:
          type: string
          maxLength: 2000
    SymptomItem:
      type: object
      required:
        - symptomId
        - grade
        - answers
        - photoIds
      properties:
        symptomId:
          type: string
          maxLength: 48
        grade:
          $ref: "#/components/schemas/Grade"
        isGradeDerived:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: The participant chose no grade. The app set `grade` in order to send an alerting answer.
        answers:
          type: array
          maxItems: 16
          items:
            $ref: "#/components/schemas/Answer"
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          description: A write may name 3. A merged entry keeps those of both phones.
    EntryWrite:
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          required:
            - date
            - catalogueVersion
            - isPartial
            - items
          properties:
            date:
              type: string
              format: date
              description: The local date of `recordedAt`.
            baseRevisionId:
              type: string
              format: uuid
              description: The revision that was edited. If it is not the current one, the two are merged.
            catalogueVersion:
              type: integer
              minimum: 1
              maximum: 1000000
            isPartial:
              type: boolean
              description: Saved at an alerting symptom, before the form was finished.
            emotionTemp:
              type: integer
              minimum: 0
              maximum: 100
              description: From 0 (worst) to 100 (best). Required unless `isPartial`.
            items:
              type: array
              maxItems: 64
              items:
                $ref: "#/components/schemas/SymptomItem"
    EntryReceipt:
      type: object
      required:
        - id
        - entryId
        - urgency
      properties:
        id:
          type: string
          format: uuid
        entryId:
          type: string
          format: uuid
        urgency:
          $ref: "#/components/schemas/Urgency"
    Entry:
      type: object
      required:
        - id
        - date
        - revisionId
        - catalogueVersion
        - items
        - urgency
        - recordedAt
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        revisionId:
          type: string
          format: uuid
        catalogueVersion:
          type: integer
        emotionTemp:
          type: integer
          description: Absent while the entry has only partial revisions.
        items:
          type: array
          items:
            $ref: "#/components/schemas/SymptomItem"
        urgency:
          $ref: "#/components/schemas/Urgency"
        recordedAt:
          type: string
          format: date-time
        alertStatus:
          $ref: "#/components/schemas/AlertStatus"
        alertAcknowledgedAt:
          type: string
          format: date-time
    ExportFormat:
      type: string
      enum:
        - csv
        - sdtm
        - fhir
    ExportCounts:
      type: object
      required:
        - participantCount
        - entryCount
        - readingCount
        - surveyCount
      properties:
        participantCount:
          type: integer
        entryCount:
          type: integer
        readingCount:
          type: integer
        surveyCount:
          type: integer
          description: Submitted surveys.
    ExportDetails:
      description: The `after` value of an export's audit events.
      type: object
      required:
        - content
      properties:
        content:
          type: string
          enum:
            - csv
            - sdtm
            - fhir
            - audit
        participantCode:
          type: string
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        actions:
          type: array
          items:
            type: string
        staffId:
          type: string
          format: uuid
        byteCount:
          type: integer
          format: int64
          description: Set once the archive is complete.
        sha256:
          type: string
          description: Set once the archive is complete.
    ExportRecord:
      type: object
      required:
        - id
        - endedAt
        - staffName
        - isComplete
        - details
      properties:
        id:
          type: integer
          format: int64
        endedAt:
          type: string
          format: date-time
        staffName:
          type: string
        isComplete:
          type: boolean
        details:
          $ref: "#/components/schemas/ExportDetails"
    GuidanceVersionNumber:
      type: integer
      minimum: 1
      maximum: 1000000
    GuidanceMediaId:
      type: string
      pattern: ^[0-9a-f]{32}$
    GuidanceMediaKind:
      type: string
      enum:
        - image
        - video
    GuidanceMedia:
      type: object
      required:
        - id
      properties:
        id:
          $ref: "#/components/schemas/GuidanceMediaId"
        durationSeconds:
          type: number
          format: double
          description: Set for a video.
    GuidancePurpose:
      type: string
      enum:
        - self_care
        - get_help
      description: A symptom that alerts gets only `get_help` items; any other gets only `self_care`.
    GuidanceKind:
      type: string
      enum:
        - cards
        - video
    GuidanceStatus:
      type: string
      enum:
        - draft
        - published
        - retired
    GuidanceCard:
      type: object
      required:
        - title
        - text
      properties:
        imageId:
          $ref: "#/components/schemas/GuidanceMediaId"
        title:
          type: string
          minLength: 1
          maxLength: 80
        text:
          type: string
          minLength: 1
          maxLength: 500
    GuidanceCaption:
      type: object
      required:
        - startSeconds
        - endSeconds
        - text
      properties:
        startSeconds:
          type: number
          format: double
          minimum: 0
          maximum: 86400
        endSeconds:
          type: number
          format: double
          minimum: 0
          maximum: 86400
        text:
          type: string
          minLength: 1
          maxLength: 200
    GuidanceVideo:
      type: object
      required:
        - videoId
        - posterId
        - durationSeconds
        - captions
      properties:
        videoId:
          $ref: "#/components/schemas/GuidanceMediaId"
        posterId:
          $ref: "#/components/schemas/GuidanceMediaId"
        durationSeconds:
          type: number
          format: double
          minimum: 0
          maximum: 86400
        captions:
          description: In order, without overlap. They are also the transcript.
          type: array
          minItems: 1
          maxItems: 300
          items:
            $ref: "#/components/schemas/GuidanceCaption"
    GuidanceContent:
      description: A deck has `cards` and no `video`. A video has `video` and empty `cards`.
      type: object
      required:
        - symptomId
        - minGrade
        - maxGrade
        - purpose
        - title
        - kind
        - cards
      properties:
        symptomId:
          $ref: "#/components/schemas/Identifier"
        minGrade:
          type: integer
          minimum: 1
          maximum: 4
        maxGrade:
          type: integer
          minimum: 1
          maximum: 4
        purpose:
          $ref: "#/components/schemas/GuidancePurpose"
        title:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          $ref: "#/components/schemas/GuidanceKind"
        cards:
          type: array
          maxItems: 10
          items:
            $ref: "#/components/schemas/GuidanceCard"
        video:
          $ref: "#/components/schemas/GuidanceVideo"
    Guidance:
      description: One immutable version of an item.
      type: object
      required:
        - id
        - version
        - content
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        content:
          $ref: "#/components/schemas/GuidanceContent"
    GuidanceReference:
      type: object
      required:
        - id
        - version
      properties:
        id:
          type: string
          format: uuid
        version:
          $ref: "#/components/schemas/GuidanceVersionNumber"
    GuidanceApproval:
      type: object
      required:
        - approverName
        - approvedOn
      properties:
        approverName:
          type: string
          minLength: 1
          maxLength: 120
        approvedOn:
          type: string
          format: date
    GuidanceItem:
      description: An item at its latest version, which may be newer than the published one.
      type: object
      required:
        - id
        - version
        - content
        - status
        - isModelWritten
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        content:
          $ref: "#/components/schemas/GuidanceContent"
        status:
          $ref: "#/components/schemas/GuidanceStatus"
        publishedVersion:
          type: integer
        isModelWritten:
          type: boolean
          description: The item came from the starter library.
        approval:
          $ref: "#/components/schemas/GuidanceApproval"
        updatedAt:
          type: string
          format: date-time
    MissionWrite:
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          required:
            - date
            - guidanceId
            - guidanceVersion
          properties:
            date:
              type: string
              format: date
              description: The local date of `recordedAt`, or the day before.
            guidanceId:
              type: string
              format: uuid
            guidanceVersion:
              $ref: "#/components/schemas/GuidanceVersionNumber"
    MissionCompletion:
      type: object
      required:
        - date
        - guidance
        - doneAt
      properties:
        date:
          type: string
          format: date
        guidance:
          $ref: "#/components/schemas/Guidance"
        doneAt:
          type: string
          format: date-time
    Mission:
      description: A completed mission has the version of its guidance that the patient saw.
      type: object
      required:
        - guidance
      properties:
        guidance:
          $ref: "#/components/schemas/Guidance"
        grade:
          type: integer
          description: The recorded grade. Absent if the mission was completed and no longer applies.
        doneAt:
          type: string
          format: date-time
    MissionDay:
      type: object
      required:
        - date
        - missions
      properties:
        date:
          type: string
          format: date
        missions:
          type: array
          items:
            $ref: "#/components/schemas/Mission"
    MissionPage:
      type: object
      required:
        - days
        - timeZone
      properties:
        days:
          type: array
          items:
            $ref: "#/components/schemas/MissionDay"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        nextBefore:
          type: string
          format: date
          description: Set if there are earlier days.
    ParticipantIdentity:
      type: object
      required:
        - id
        - participantCode
        - name
        - phone
        - status
      properties:
        id:
          type: string
          format: uuid
        participantCode:
          type: string
        name:
          type: string
        phone:
          type: string
        status:
          $ref: "#/components/schemas/ParticipantStatus"
    ParticipantCycleDay:
      type: object
      required:
        - number
        - day
        - lengthDays
        - regimen
      properties:
        number:
          type: integer
        day:
          type: integer
          description: Greater than `lengthDays` once the cycle has ended and no other has started.
        lengthDays:
          type: integer
        regimen:
          type: string
    ParticipantDetail:
      allOf:
        - $ref: "#/components/schemas/ParticipantIdentity"
        - type: object
          required:
            - timeZone
            - today
          properties:
            timeZone:
              $ref: "#/components/schemas/TimeZone"
            today:
              type: string
              format: date
              description: In `timeZone`.
            cycle:
              $ref: "#/components/schemas/ParticipantCycleDay"
            withdrawalRequestedAt:
              type: string
              format: date-time
            absentUntil:
              type: string
              format: date
              description: The last day of an absence that includes today.
    ParticipantPage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ParticipantRow"
        hasMore:
          type: boolean
    ParticipantRow:
      allOf:
        - $ref: "#/components/schemas/ParticipantDetail"
        - type: object
          required:
            - recentGrades
            - openAlertCauses
            - gradeRises
            - isUnreviewed
            - recordedDayCount
            - expectedDayCount
          properties:
            latestRecordedAt:
              type: string
              format: date-time
            recentGrades:
              description: The highest grade of each of the 7 days that end today; null for a day without an
                entry.
              type: array
              items:
                type: integer
                nullable: true
            openAlertCauses:
              type: array
              items:
                $ref: "#/components/schemas/AlertCause"
            gradeRises:
              type: array
              items:
                $ref: "#/components/schemas/ParticipantGradeRise"
            daysWithoutRecord:
              type: integer
              description: Present from 2 days. It counts today.
            missedCallAt:
              type: string
              format: date-time
              description: When she made a call that nobody has answered or returned.
            isUnreviewed:
              type: boolean
            recordedDayCount:
              type: integer
            expectedDayCount:
              type: integer
    ParticipantGradeRise:
      description: A symptom that is 2 or more grades higher in the latest entry than in the one before.
      type: object
      required:
        - symptomId
        - symptomName
        - fromGrade
        - toGrade
      properties:
        symptomId:
          type: string
        symptomName:
          type: string
        fromGrade:
          $ref: "#/components/schemas/Grade"
        toGrade:
          $ref: "#/components/schemas/Grade"
    Caseload:
      type: object
      required:
        - activeCount
        - recordedTodayCount
        - withoutRecordCount
      properties:
        activeCount:
          type: integer
        recordedTodayCount:
          type: integer
        withoutRecordCount:
          type: integer
          description: Those with 2 or more days without a record.
        medianAcknowledgeSeconds:
          type: integer
          description: Over the last 50 acknowledged alerts.
    TimelinePage:
      type: object
      required:
        - items
        - hasMore
        - pendingPhotoIds
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TimelineEntry"
        hasMore:
          type: boolean
        pendingPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          description: Photos that a revision names and the phone has not uploaded yet.
        diaryUpdatedAt:
          type: string
          format: date-time
          description: Present if an entry has arrived since the caller's last review.
    TimelineEntry:
      type: object
      required:
        - id
        - date
        - isUnreviewed
        - revisions
        - annotations
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        cycle:
          $ref: "#/components/schemas/ParticipantCycleDay"
        emotionTemp:
          type: integer
        isUnreviewed:
          type: boolean
        revisions:
          type: array
          items:
            $ref: "#/components/schemas/TimelineRevision"
          description: Newest first. The first is the current one.
        annotations:
          type: array
          items:
            $ref: "#/components/schemas/TimelineAnnotation"
    TimelineRevision:
      type: object
      required:
        - id
        - number
        - catalogueVersion
        - items
        - recordedAt
        - receivedAt
        - timeZone
        - isPartial
        - isMerge
        - isLate
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        catalogueVersion:
          type: integer
        items:
          type: array
          items:
            $ref: "#/components/schemas/SymptomItem"
        emotionTemp:
          type: integer
        recordedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        isPartial:
          type: boolean
        isMerge:
          type: boolean
        isLate:
          type: boolean
        clockSkewSeconds:
          type: integer
          format: int64
          description: How far the phone's clock was ahead. Present if it was wrong by over 5 minutes.
    TimelineAnnotation:
      type: object
      required:
        - id
        - authorName
        - text
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        authorName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    Passkey:
      type: object
      required:
        - id
        - name
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
    PasskeyJson:
      description: Options or a credential in WebAuthn's JSON form, passed on unchanged.
      x-go-type: json.RawMessage
    PasskeyChallenge:
      description: Valid once, for five minutes.
      type: object
      required:
        - id
        - options
      properties:
        id:
          type: string
          format: uuid
        options:
          $ref: "#/components/schemas/PasskeyJson"
    AppleAppSiteAssociation:
      type: object
      required:
        - webcredentials
      properties:
        webcredentials:
          type: object
          required:
            - apps
          properties:
            apps:
              type: array
              items:
                type: string
    AndroidAssetLink:
      type: object
      required:
        - relation
        - target
      properties:
        relation:
          type: array
          items:
            type: string
        target:
          $ref: "#/components/schemas/AndroidAppTarget"
    AndroidAppTarget:
      type: object
      required:
        - namespace
        - package_name
        - sha256_cert_fingerprints
      properties:
        namespace:
          type: string
        package_name:
          type: string
        sha256_cert_fingerprints:
          type: array
          items:
            type: string
    ReadingSource:
      type: string
      enum:
        - device
        - manual
    ReadingTimeQuality:
      description: "`estimated`: the monitor sent no time, so `measuredAt` is the time of import.
        `unreliable`: the reported time is in the future or precedes enrolment."
      type: string
      enum:
        - exact
        - estimated
        - unreliable
    ReadingWrite:
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          required:
            - source
            - systolic
            - diastolic
          properties:
            source:
              $ref: "#/components/schemas/ReadingSource"
            systolic:
              type: integer
              minimum: 0
              maximum: 999
              description: Valid from 60 to 260 mmHg.
            diastolic:
              type: integer
              minimum: 0
              maximum: 999
              description: Valid from 30 to 160 mmHg and below `systolic`.
            pulse:
              type: integer
              minimum: 0
              maximum: 999
              description: Valid from 30 to 220.
            deviceSerial:
              type: string
              minLength: 1
              maxLength: 64
              description: Required if and only if `source` is `device`.
            deviceTime:
              type: string
              minLength: 19
              maxLength: 19
              description: The monitor's wall clock, such as `2027-01-10T09:30:05`.
    Reading:
      type: object
      required:
        - id
        - date
        - measuredAt
        - timeQuality
        - systolic
        - diastolic
        - source
        - isUrgent
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        measuredAt:
          type: string
          format: date-time
        timeQuality:
          $ref: "#/components/schemas/ReadingTimeQuality"
        systolic:
          type: integer
        diastolic:
          type: integer
        pulse:
          type: integer
        source:
          $ref: "#/components/schemas/ReadingSource"
        deviceSerial:
          type: string
        deviceTime:
          type: string
        isUrgent:
          type: boolean
          description: By the site's thresholds when the reading arrived.
    ReadingPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reading"
        nextCursor:
          type: string
          format: uuid
          description: Absent on the last page.
    StepTotal:
      type: object
      required:
        - date
        - steps
      properties:
        date:
          type: string
          format: date
        steps:
          type: integer
          minimum: 0
          maximum: 100000
    StepTotalsWrite:
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          required:
            - firstSignInDate
            - totals
          properties:
            firstSignInDate:
              type: string
              format: date
              description: This phone's. Totals of earlier dates are never lowered.
            totals:
              type: array
              minItems: 1
              maxItems: 31
              items:
                $ref: "#/components/schemas/StepTotal"
    VitalsDay:
      description: A value is absent on a day with no data.
      type: object
      required:
        - date
      properties:
        date:
          type: string
          format: date
        systolic:
          type: integer
        diastolic:
          type: integer
        pulse:
          type: integer
        steps:
          type: integer
    Vitals:
      type: object
      required:
        - timeZone
        - days
      properties:
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        days:
          type: array
          items:
            $ref: "#/components/schemas/VitalsDay"
    ReportStatus:
      type: string
      enum:
        - in_progress
        - issued
    ReportMean:
      type: number
      format: double
      nullable: true
      description: Null when there is no data.
    ReportFigures:
      type: object
      required:
        - recordedDayCount
        - gapEntryCount
        - meanEmotionTemp
        - meanSteps
        - meanSystolic
        - meanDiastolic
        - meanPulse
      properties:
        recordedDayCount:
          type: integer
          description: Out of the `lengthDays` of the cycle.
        gapEntryCount:
          type: integer
          description: Entries after the last day of the cycle. They count in maximums and means.
        meanEmotionTemp:
          $ref: "#/components/schemas/ReportMean"
        meanSteps:
          $ref: "#/components/schemas/ReportMean"
        meanSystolic:
          $ref: "#/components/schemas/ReportMean"
        meanDiastolic:
          $ref: "#/components/schemas/ReportMean"
        meanPulse:
          $ref: "#/components/schemas/ReportMean"
    ReportGrades:
      type: object
      required:
        - maxGrade
        - meanGrade
      properties:
        maxGrade:
          $ref: "#/components/schemas/Grade"
        meanGrade:
          type: number
          format: double
          description: Over every recorded day; one that does not list the symptom counts as 0.
    ReportSymptom:
      allOf:
        - $ref: "#/components/schemas/ReportGrades"
        - type: object
          required:
            - symptomId
            - name
            - presentDayCount
          properties:
            symptomId:
              type: string
            name:
              type: string
            presentDayCount:
              type: integer
              description: Days with a grade above 0.
            previous:
              $ref: "#/components/schemas/ReportGrades"
    ReportDay:
      type: object
      required:
        - day
        - date
        - isRecorded
        - grades
      properties:
        day:
          type: integer
        date:
          type: string
          format: date
        isRecorded:
          type: boolean
        grades:
          type: object
          description: The grades above 0 by symptom id.
          additionalProperties:
            type: integer
        emotionTemp:
          type: integer
        steps:
          type: integer
        systolic:
          type: number
          format: double
          description: The mean of the day.
        diastolic:
          type: number
          format: double
        pulse:
          type: number
          format: double
    ReportComparison:
      type: object
      required:
        - cycle
        - figures
      properties:
        cycle:
          $ref: "#/components/schemas/Cycle"
        figures:
          $ref: "#/components/schemas/ReportFigures"
    CycleReport:
      type: object
      required:
        - participantName
        - participantCode
        - cycle
        - status
        - elapsedDayCount
        - figures
        - symptoms
        - days
      properties:
        participantName:
          type: string
        participantCode:
          type: string
        cycle:
          $ref: "#/components/schemas/Cycle"
        status:
          $ref: "#/components/schemas/ReportStatus"
        elapsedDayCount:
          type: integer
          description: How many of `days` have begun.
        figures:
          $ref: "#/components/schemas/ReportFigures"
        symptoms:
          description: The symptoms of this cycle and the previous one, worst first. Empty if no day is
            recorded.
          type: array
          items:
            $ref: "#/components/schemas/ReportSymptom"
        days:
          description: Every day of the cycle, then the days before the next cycle up to the last one with data.
          type: array
          items:
            $ref: "#/components/schemas/ReportDay"
        previous:
          $ref: "#/components/schemas/ReportComparison"
    RosterDateOrder:
      type: string
      enum:
        - day_first
        - month_first
    RosterRowWrite:
      type: object
      required:
        - participantCode
        - birthDate
      properties:
        participantCode:
          type: string
          maxLength: 64
        birthDate:
          type: string
          format: date
        name:
          type: string
          maxLength: 120
          x-go-type-skip-optional-pointer: true
        phone:
          type: string
          maxLength: 32
          x-go-type-skip-optional-pointer: true
    RosterRow:
      type: object
      required:
        - id
        - participantCode
        - birthDate
        - name
        - phone
      properties:
        id:
          type: string
          format: uuid
        participantCode:
          type: string
        birthDate:
          type: string
          format: date
        name:
          type: string
          description: The participant's, once the row is claimed.
        phone:
          type: string
          description: The participant's, once the row is claimed.
        participantId:
          type: string
          format: uuid
          description: Absent until the row is claimed.
        status:
          $ref: "#/components/schemas/ParticipantStatus"
    RosterPage:
      type: object
      required:
        - items
        - pageCount
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RosterRow"
        pageCount:
          type: integer
        totalCount:
          type: integer
          description: The number of rows that match the search.
    RosterImportCounts:
      type: object
      required:
        - addedCount
        - updatedCount
        - unchangedCount
      properties:
        addedCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
    RosterImportPreview:
      type: object
      required:
        - counts
        - changes
        - faults
        - faultCount
      properties:
        counts:
          $ref: "#/components/schemas/RosterImportCounts"
        changes:
          description: The first 100 changes, updates before additions.
          type: array
          items:
            $ref: "#/components/schemas/RosterChange"
        faults:
          description: The first 100 faults. A file with any fault cannot be imported.
          type: array
          items:
            $ref: "#/components/schemas/RosterFault"
        faultCount:
          type: integer
    RosterChange:
      type: object
      required:
        - after
      properties:
        before:
          $ref: "#/components/schemas/RosterRowWrite"
        after:
          $ref: "#/components/schemas/RosterRowWrite"
    RosterFault:
      type: object
      required:
        - cause
        - rowNumber
        - value
        - otherRowNumber
      properties:
        cause:
          $ref: "#/components/schemas/RosterFaultCause"
        rowNumber:
          type: integer
          description: The line or sheet row, from 1; 0 for a fault of the whole file.
        value:
          type: string
          description: The text at fault. May be empty.
        otherRowNumber:
          type: integer
          description: The row that this one conflicts with, or 0.
    RosterFaultCause:
      type: string
      enum:
        - file_too_large
        - unreadable_workbook
        - workbook_too_large
        - several_sheets
        - missing_header
        - duplicate_column
        - no_rows
        - too_many_rows
        - malformed_quotes
        - extra_cells
        - invalid_encoding
        - missing_code
        - invalid_code
        - duplicate_code
        - missing_date
        - invalid_date
        - two_digit_year
        - implausible_date
        - ambiguous_date
        - mixed_date_order
        - name_too_long
        - invalid_phone
        - other_site
        - row_claimed
    Cycle:
      type: object
      required:
        - id
        - number
        - startDate
        - lengthDays
        - regimen
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        startDate:
          type: string
          format: date
        lengthDays:
          type: integer
          minimum: 7
          maximum: 42
        regimen:
          type: string
    CycleDetails:
      type: object
      required:
        - regimen
        - startDate
        - lengthDays
      properties:
        regimen:
          type: string
          maxLength: 80
        startDate:
          type: string
          format: date
        lengthDays:
          type: integer
          minimum: 7
          maximum: 42
    CycleBlock:
      allOf:
        - $ref: "#/components/schemas/CycleDetails"
        - type: object
          required:
            - cycleCount
          properties:
            cycleCount:
              type: integer
              minimum: 1
              maximum: 24
    CyclePostponement:
      type: object
      required:
        - startDate
      properties:
        startDate:
          type: string
          format: date
          description: The cycle's new start. A repeated request is refused, since the date must be later than
            the current one.
        fixedEventIds:
          type: array
          maxItems: 2000
          items:
            type: string
            format: uuid
          description: Events of the preview that keep their date.
          x-go-type-skip-optional-pointer: true
        reason:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
    CyclePostponementPreview:
      type: object
      required:
        - dayCount
        - cycles
        - events
        - retaggedEntryCount
      properties:
        dayCount:
          type: integer
        cycles:
          type: array
          items:
            $ref: "#/components/schemas/Cycle"
          description: As they are now.
        events:
          type: array
          items:
            $ref: "#/components/schemas/ScheduledEvent"
          description: As they are now.
        retaggedEntryCount:
          type: integer
          description: The entries dated between the cycle's current and new start.
    CycleCancellation:
      type: object
      properties:
        reason:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
    CalendarEventType:
      type: string
      enum:
        - trial
        - visit
        - personal
    CalendarEvent:
      type: object
      required:
        - id
        - type
        - title
        - note
        - start
        - end
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/CalendarEventType"
        title:
          type: string
        note:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
    PersonalEventContent:
      type: object
      required:
        - title
        - note
        - start
        - end
      properties:
        title:
          type: string
          maxLength: 120
        note:
          type: string
          maxLength: 2000
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          description: After `start`, by at most 366 days.
    PersonalEventWrite:
      description: Without `content`, the write deletes the event.
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          required:
            - eventId
          properties:
            eventId:
              type: string
              format: uuid
            content:
              $ref: "#/components/schemas/PersonalEventContent"
    ScheduledEventType:
      type: string
      enum:
        - trial
        - visit
    ScheduleClockTime:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      description: HH:MM on the site's wall clock.
    ScheduledEventDetails:
      type: object
      required:
        - type
        - title
        - note
        - startTime
        - endTime
      properties:
        type:
          $ref: "#/components/schemas/ScheduledEventType"
        title:
          type: string
          maxLength: 120
        note:
          type: string
          maxLength: 2000
        startTime:
          $ref: "#/components/schemas/ScheduleClockTime"
        endTime:
          $ref: "#/components/schemas/ScheduleClockTime"
    ScheduledEvent:
      type: object
      required:
        - id
        - participantId
        - details
        - date
        - start
        - end
        - isRepeating
      properties:
        id:
          type: string
          format: uuid
        participantId:
          type: string
          format: uuid
        details:
          $ref: "#/components/schemas/ScheduledEventDetails"
        date:
          type: string
          format: date
          description: In the site's time zone.
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        isRepeating:
          type: boolean
    ScheduledEventChange:
      type: object
      required:
        - details
        - date
      properties:
        details:
          $ref: "#/components/schemas/ScheduledEventDetails"
        date:
          type: string
          format: date
        includesLater:
          type: boolean
          description: Also applies `details` to the later occurrences, which keep their dates.
          x-go-type-skip-optional-pointer: true
    ScheduleRequest:
      description: It has either `date` or `cycleDays`.
      type: object
      required:
        - participantIds
        - details
      properties:
        participantIds:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items:
            type: string
            format: uuid
        details:
          $ref: "#/components/schemas/ScheduledEventDetails"
        date:
          type: string
          format: date
        cycleDays:
          description: Repeats the event on these days of every cycle, from today on, including cycles that
            are planned later.
          type: array
          maxItems: 42
          uniqueItems: true
          items:
            type: integer
            minimum: 1
            maximum: 42
          x-go-type-skip-optional-pointer: true
        regimen:
          type: string
          maxLength: 80
          description: Limits `cycleDays` to the cycles of this regimen.
          x-go-type-skip-optional-pointer: true
    ScheduleResult:
      type: object
      required:
        - eventCount
      properties:
        eventCount:
          type: integer
    ScheduleAgendaItem:
      type: object
      required:
        - event
        - participantName
        - participantCode
      properties:
        event:
          $ref: "#/components/schemas/ScheduledEvent"
        participantName:
          type: string
        participantCode:
          type: string
    ScheduleAgendaPage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ScheduleAgendaItem"
        hasMore:
          type: boolean
    SiteSettings:
      type: object
      required:
        - details
        - trial
        - isLeadSite
        - contacts
        - alertSettings
        - missingSteps
      properties:
        details:
          $ref: "#/components/schemas/SiteDetails"
        trial:
          $ref: "#/components/schemas/SiteTrial"
        isLeadSite:
          type: boolean
          description: True for the trial's first site, which alone may edit `trial`.
        contacts:
          $ref: "#/components/schemas/SiteContacts"
        alertSettings:
          $ref: "#/components/schemas/SiteAlertSettings"
        contentApproval:
          $ref: "#/components/schemas/SiteContentApproval"
        missingSteps:
          description: The site cannot approve an applicant until this is empty.
          type: array
          items:
            $ref: "#/components/schemas/SiteSetupStep"
    SiteSetupStep:
      type: string
      enum:
        - urgent_phone
        - emergency_phone
        - staff_phone
        - content_approval
        - clinician
    SiteDetails:
      type: object
      required:
        - name
        - timeZone
      properties:
        name:
          type: string
          maxLength: 120
        timeZone:
          $ref: "#/components/schemas/TimeZone"
    SiteTrial:
      type: object
      required:
        - registryId
        - title
        - overallStatus
      properties:
        registryId:
          type: string
          maxLength: 32
          description: An NCT number.
        title:
          type: string
          maxLength: 600
        overallStatus:
          $ref: "#/components/schemas/SiteTrialStatus"
    SiteTrialStatus:
      description: The overall statuses of ClinicalTrials.gov.
      type: string
      enum:
        - NOT_YET_RECRUITING
        - RECRUITING
        - ENROLLING_BY_INVITATION
        - ACTIVE_NOT_RECRUITING
        - SUSPENDED
        - TERMINATED
        - COMPLETED
        - WITHDRAWN
    SiteAlertSettings:
      type: object
      required:
        - thresholds
        - onCallEmail
        - urgentEscalationMinutes
        - emergencyEscalationMinutes
      properties:
        thresholds:
          $ref: "#/components/schemas/AlertThresholds"
        onCallEmail:
          type: string
          maxLength: 254
          description: May be empty.
        urgentEscalationMinutes:
          type: integer
          minimum: 5
          maximum: 240
        emergencyEscalationMinutes:
          type: integer
          minimum: 1
          maximum: 60
    SiteContentApproval:
      type: object
      required:
        - approverName
        - approvedOn
      properties:
        approverName:
          type: string
          maxLength: 120
        approvedOn:
          type: string
          format: date
    SiteChangeReason:
      type: object
      required:
        - reason
      properties:
        reason:
          type: string
          maxLength: 500
    SiteCreatedResource:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    SiteStaffMember:
      type: object
      required:
        - id
        - name
        - email
        - role
        - isActive
        - participantCount
        - soleParticipantCount
        - coverCount
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        isActive:
          type: boolean
        participantCount:
          type: integer
          description: Active and suspended participants in her care.
        soleParticipantCount:
          type: integer
          description: Active participants who have no other clinician.
        coverCount:
          type: integer
          description: Care teams that she joined as cover.
    SiteStaffInvitation:
      type: object
      required:
        - name
        - email
        - role
      properties:
        name:
          type: string
          maxLength: 120
        email:
          type: string
          maxLength: 254
        role:
          type: string
          enum:
            - clinician
            - coordinator
    SiteStaffName:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          maxLength: 120
    CareTeamAccountIds:
      description: Active clinicians of the participant's site.
      type: array
      minItems: 1
      maxItems: 20
      uniqueItems: true
      items:
        type: string
        format: uuid
    CareTeamWrite:
      type: object
      required:
        - careTeamIds
      properties:
        careTeamIds:
          $ref: "#/components/schemas/CareTeamAccountIds"
    CareTeamClinician:
      type: object
      required:
        - id
        - name
        - email
        - isCover
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        isCover:
          type: boolean
    CareTeamReassignment:
      type: object
      required:
        - toAccountId
        - mode
        - reason
      properties:
        toAccountId:
          type: string
          format: uuid
        mode:
          description: With `cover` the clinician stays on her care teams; with `transfer` she leaves them.
          type: string
          enum:
            - cover
            - transfer
        reason:
          type: string
          maxLength: 500
    CareTeamChangeCount:
      type: object
      required:
        - participantCount
      properties:
        participantCount:
          type: integer
          description: The number of care teams that changed.
    ParticipantContactWrite:
      type: object
      required:
        - name
        - phone
      properties:
        name:
          type: string
          maxLength: 120
        phone:
          type: string
          maxLength: 32
    ParticipantEmailWrite:
      type: object
      required:
        - email
        - reason
      properties:
        email:
          type: string
          maxLength: 254
        reason:
          type: string
          maxLength: 500
    AbsenceWrite:
      type: object
      required:
        - startDate
        - endDate
        - reason
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Inclusive.
        reason:
          type: string
          maxLength: 200
    Absence:
      allOf:
        - $ref: "#/components/schemas/AbsenceWrite"
        - type: object
          required:
            - id
          properties:
            id:
              type: string
              format: uuid
    SurveyDomain:
      type: string
      enum:
        - physical
        - emotional
        - social
        - daily
    SurveyQuestion:
      type: object
      required:
        - id
        - text
        - domain
        - labels
        - isReversed
      properties:
        id:
          $ref: "#/components/schemas/Identifier"
        text:
          type: string
          minLength: 1
          maxLength: 200
        domain:
          $ref: "#/components/schemas/SurveyDomain"
        labels:
          description: The points of the scale, in the order shown.
          type: array
          minItems: 2
          maxItems: 11
          items:
            type: string
            minLength: 1
            maxLength: 60
        isReversed:
          type: boolean
          description: True if the first label is the best, rather than the last.
    SurveyQuestionSetContent:
      type: object
      required:
        - title
        - introduction
        - attribution
        - isValidated
        - questions
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        introduction:
          type: string
          maxLength: 500
        attribution:
          type: string
          maxLength: 500
          description: The licence or copyright notice.
        isValidated:
          type: boolean
          description: The coordinator states that this is a validated instrument.
        questions:
          type: array
          minItems: 1
          maxItems: 60
          items:
            $ref: "#/components/schemas/SurveyQuestion"
    SurveyQuestionSetWrite:
      allOf:
        - $ref: "#/components/schemas/SurveyQuestionSetContent"
        - type: object
          required:
            - baseVersion
          properties:
            baseVersion:
              type: integer
              minimum: 1
              maximum: 999999
              description: Must be the latest version.
    SurveyQuestionSet:
      allOf:
        - $ref: "#/components/schemas/SurveyQuestionSetContent"
        - type: object
          required:
            - version
          properties:
            version:
              type: integer
            createdAt:
              type: string
              format: date-time
              description: Absent for version 1, which is built in.
            authorName:
              type: string
              description: For coordinators only.
    SurveyAnswer:
      type: object
      required:
        - questionId
        - value
      properties:
        questionId:
          type: string
          maxLength: 48
        value:
          type: integer
          minimum: 0
          maximum: 10
          description: An index into the labels of the question.
    SurveyWrite:
      allOf:
        - $ref: "#/components/schemas/WriteEnvelope"
        - type: object
          required:
            - cycleId
            - questionSetVersion
            - isSubmitted
            - answers
          properties:
            cycleId:
              type: string
              format: uuid
            questionSetVersion:
              type: integer
              minimum: 1
              maximum: 1000000
            isSubmitted:
              type: boolean
              description: False for a draft. A submission needs an answer and is final.
            answers:
              type: array
              maxItems: 60
              items:
                $ref: "#/components/schemas/SurveyAnswer"
    SurveyStatus:
      type: string
      enum:
        - scheduled
        - due
        - draft
        - submitted
        - missed
    Survey:
      type: object
      required:
        - cycleId
        - cycleNumber
        - dueDate
        - lastDate
        - status
        - answers
      properties:
        cycleId:
          type: string
          format: uuid
        cycleNumber:
          type: integer
        dueDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
          description: The last day on which the survey is open.
        status:
          $ref: "#/components/schemas/SurveyStatus"
        answers:
          type: array
          items:
            $ref: "#/components/schemas/SurveyAnswer"
        questionSetVersion:
          type: integer
          description: Absent until the survey has answers.
        recordedAt:
          type: string
          format: date-time
        result:
          $ref: "#/components/schemas/SurveyResult"
    SurveyResult:
      description: Present for staff, on a submitted survey. Scores run from 0 (worst) to 100 (best).
      type: object
      required:
        - score
        - domainScores
        - isLate
        - clockSkewSeconds
      properties:
        score:
          type: number
          format: double
        domainScores:
          type: object
          description: By `SurveyDomain`.
          additionalProperties:
            type: number
            format: double
        isLate:
          type: boolean
          description: It was submitted in time and uploaded after the window closed.
        clockSkewSeconds:
          type: integer
          format: int64
    SurveyList:
      type: object
      required:
        - surveys
        - questionSets
      properties:
        surveys:
          type: array
          items:
            $ref: "#/components/schemas/Survey"
        questionSets:
          description: The latest version first, then every other one that a survey uses.
          type: array
          items:
            $ref: "#/components/schemas/SurveyQuestionSet"
