paths:
  /calls:
    get:
      operationId: getCallOverview
      summary: Whether calls are set up, and the calls that need the caller's attention.
      x-access: member
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallOverview' }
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
              required: [mode]
              properties:
                mode: { $ref: '#/components/schemas/CallMode' }
                participantId: { type: string, format: uuid, description: Required from staff. A patient calls her care team. }
      responses:
        '201':
          description: The call is ringing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallTicket' }
  /calls/{callId}:
    get:
      operationId: getCall
      summary: One call.
      x-access: member
      parameters: [{ $ref: '#/components/parameters/CallId' }]
      responses:
        '200':
          description: The call.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Call' }
  /calls/{callId}/delivery:
    post:
      operationId: confirmCallDelivery
      summary: Report that a device of the called side is ringing.
      x-access: member
      parameters: [{ $ref: '#/components/parameters/CallId' }]
      responses:
        '204': { description: Recorded. }
  /calls/{callId}/join:
    post:
      operationId: joinCall
      summary: Answer a ringing call, or return to one's own open call.
      description: Answers 409 `call_taken` if a colleague has the call, and 409 `call_over` once it has finished.
      x-access: member
      parameters: [{ $ref: '#/components/parameters/CallId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [mode]
              properties:
                mode: { $ref: '#/components/schemas/CallMode' }
      responses:
        '200':
          description: The call, which is a voice call from now on if `mode` was `voice`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallTicket' }
  /calls/{callId}/end:
    post:
      operationId: endCall
      summary: Hang up, cancel or decline, and close the room.
      description: It changes nothing for a finished call, or for staff who are not on the call.
      x-access: member
      parameters: [{ $ref: '#/components/parameters/CallId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [hasFailed]
              properties:
                hasFailed: { type: boolean, description: 'The two sides could not connect, so the call counts as missed.' }
      responses:
        '200':
          description: The call.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Call' }
  /calls/{callId}/resolve:
    post:
      operationId: resolveMissedCall
      summary: As the called side, clear this missed call and the earlier ones.
      x-access: member
      parameters: [{ $ref: '#/components/parameters/CallId' }]
      responses:
        '204': { description: Cleared. }
  /participants/{participantId}/calls:
    get:
      operationId: listParticipantCalls
      summary: A participant's calls, newest first, 25 a page.
      x-access: staff
      parameters:
        - { $ref: '#/components/parameters/ParticipantId' }
        - { name: before, in: query, description: The previous page's `nextBefore`., schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallPage' }
components:
  parameters:
    CallId: { name: callId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    CallMode: { type: string, enum: [voice, video] }
    CallDirection: { type: string, enum: [to_patient, to_team] }
    CallStatus: { type: string, enum: [ringing, active, ended, missed] }
    CallMissReason: { type: string, enum: [no_answer, declined, cancelled, failed] }
    Call:
      type: object
      required: [id, participantId, participantCode, participantName, participantPhone, direction, mode, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        participantId: { type: string, format: uuid }
        participantCode: { type: string }
        participantName: { type: string }
        participantPhone: { type: string }
        staffName: { type: string, description: Who called or answered. }
        direction: { $ref: '#/components/schemas/CallDirection' }
        mode: { $ref: '#/components/schemas/CallMode' }
        status: { $ref: '#/components/schemas/CallStatus' }
        missReason: { $ref: '#/components/schemas/CallMissReason' }
        createdAt: { type: string, format: date-time }
        ringDeliveredAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time, description: When the call was answered. }
        endedAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        resolvedByName: { type: string, description: The staff member who returned or cleared a missed call. }
    CallTicket:
      description: What one person needs to join a call's room.
      type: object
      required: [call, roomName, roomUrl, token]
      properties:
        call: { $ref: '#/components/schemas/Call' }
        roomName: { type: string }
        roomUrl: { type: string }
        token: { type: string }
    CallOverview:
      type: object
      required: [isAvailable, openCalls]
      properties:
        isAvailable: { type: boolean }
        openCalls:
          description: The calls that are ringing for the caller, and her own open calls.
          type: array
          items: { $ref: '#/components/schemas/Call' }
        missedCall: { $ref: '#/components/schemas/Call' }
    CallPage:
      type: object
      required: [calls]
      properties:
        calls: { type: array, items: { $ref: '#/components/schemas/Call' } }
        nextBefore: { type: string, format: uuid }
        unreturnedCall: { $ref: '#/components/schemas/Call' }
