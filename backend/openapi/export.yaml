paths:
  /exports:
    get:
      operationId: listExports
      summary: The site's 10 latest finished or interrupted exports.
      x-access: coordinator
      responses:
        '200':
          description: The exports, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ExportRecord' } }
  /exports/counts:
    get:
      operationId: countExportRecords
      summary: What an export with these parameters would hold.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ScopeParticipantCode'
        - $ref: '#/components/parameters/ScopeFrom'
        - $ref: '#/components/parameters/ScopeTo'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExportCounts' }
  /exports/trial-data:
    get:
      operationId: exportTrialData
      summary: Stream the records of the site's approved participants. Dates are the participants' own.
      description: Answers 429 `export_busy` while the instance runs two other exports. A later failure aborts the connection.
      x-access: coordinator
      parameters:
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/ExportFormat' } }
        - $ref: '#/components/parameters/ScopeParticipantCode'
        - $ref: '#/components/parameters/ScopeFrom'
        - $ref: '#/components/parameters/ScopeTo'
      responses:
        '200':
          description: The archive.
          content:
            application/zip:
              schema: { type: string, format: binary }
  /exports/audit-trail:
    get:
      operationId: exportAuditTrail
      summary: Stream the events that `listAuditEvents` lists, as CSV. It fails as `exportTrialData` does.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ScopeParticipantCode'
        - $ref: '#/components/parameters/ScopeFrom'
        - $ref: '#/components/parameters/ScopeTo'
        - $ref: '#/components/parameters/AuditActions'
        - $ref: '#/components/parameters/AuditStaffId'
      responses:
        '200':
          description: The archive.
          content:
            application/zip:
              schema: { type: string, format: binary }
components:
  schemas:
    ExportFormat: { type: string, enum: [csv, sdtm, fhir] }
    ExportCounts:
      type: object
      required: [participantCount, entryCount, readingCount, surveyCount]
      properties:
        participantCount: { type: integer }
        entryCount: { type: integer }
        readingCount: { type: integer }
        surveyCount: { type: integer, description: Submitted surveys. }
    ExportDetails:
      description: The `after` value of an export's audit events.
      type: object
      required: [content]
      properties:
        content: { type: string, enum: [csv, sdtm, fhir, audit] }
        participantCode: { type: string }
        from: { type: string, format: date }
        to: { type: string, format: date }
        actions: { type: array, items: { type: string } }
        staffId: { type: string, format: uuid }
        byteCount: { type: integer, format: int64, description: Set once the archive is complete. }
        sha256: { type: string, description: Set once the archive is complete. }
    ExportRecord:
      type: object
      required: [id, endedAt, staffName, isComplete, details]
      properties:
        id: { type: integer, format: int64 }
        endedAt: { type: string, format: date-time }
        staffName: { type: string }
        isComplete: { type: boolean }
        details: { $ref: '#/components/schemas/ExportDetails' }
