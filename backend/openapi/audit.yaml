paths:
  /audit/events:
    get:
      operationId: listAuditEvents
      summary: One page of the site's audit trail, newest first. Dates are in the site's time zone.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ScopeParticipantCode'
        - $ref: '#/components/parameters/ScopeFrom'
        - $ref: '#/components/parameters/ScopeTo'
        - $ref: '#/components/parameters/AuditActions'
        - $ref: '#/components/parameters/AuditStaffId'
        - { name: before, in: query, description: The previous page's `nextBefore`., schema: { type: integer, format: int64, minimum: 1, maximum: 9007199254740991 } }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditPage' }
  /audit/filters:
    get:
      operationId: getAuditFilters
      summary: The actions and staff by which the site's audit trail can be filtered.
      x-access: coordinator
      responses:
        '200':
          description: The values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditFilters' }
  /audit/participants:
    get:
      operationId: searchAuditParticipants
      summary: The first 20 of the site's participants, of any status, whose code or name contains `search`.
      x-access: coordinator
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 120 }, x-go-type-skip-optional-pointer: true }
        - { name: isApproved, in: query, description: True leaves out applicants who were never approved., schema: { type: boolean }, x-go-type-skip-optional-pointer: true }
      responses:
        '200':
          description: The matches, by code.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/AuditParticipant' } }
components:
  parameters:
    ScopeParticipantCode:
      { name: participantCode, in: query, description: Defaults to the whole site., schema: { type: string, minLength: 1, maxLength: 64 } }
    ScopeFrom: { name: from, in: query, description: Inclusive., schema: { type: string, format: date } }
    ScopeTo: { name: to, in: query, description: Inclusive., schema: { type: string, format: date } }
    AuditActions:
      { name: action, in: query, schema: { type: array, maxItems: 100, items: { type: string, maxLength: 80 } } }
    AuditStaffId: { name: staffId, in: query, description: The staff member who acted., schema: { type: string, format: uuid } }
  schemas:
    AuditActor:
      type: object
      required: [id, role, name]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        name: { type: string, description: "A staff member's name, or a participant's code." }
    AuditEvent:
      type: object
      required: [id, occurredAt, action, resourceId, reason]
      properties:
        id: { type: integer, format: int64 }
        occurredAt: { type: string, format: date-time }
        action: { type: string, description: '`resource.verb`, such as `entry.save`.' }
        actor: { $ref: '#/components/schemas/AuditActor' }
        participantCode: { type: string, x-go-type-skip-optional-pointer: true }
        resourceId: { type: string }
        before: { description: Any JSON value., x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true }
        after: { description: Any JSON value., x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true }
        reason: { type: string }
    AuditPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
        nextBefore: { type: integer, format: int64, description: Absent on the last page. }
    AuditFilters:
      type: object
      required: [actions, staff]
      properties:
        actions: { type: array, items: { type: string } }
        staff: { type: array, items: { $ref: '#/components/schemas/AuditActor' } }
    AuditParticipant:
      type: object
      required: [participantCode, name]
      properties:
        participantCode: { type: string }
        name: { type: string }
