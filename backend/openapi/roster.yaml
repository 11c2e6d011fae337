paths:
  /roster:
    get:
      operationId: listRosterRows
      summary: One page of the site's roster, by participant code.
      x-access: coordinator
      parameters:
        - { name: search, in: query, description: Part of a code or name., schema: { type: string, maxLength: 254 } }
        - { name: page, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 100000 } }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterPage' }
    post:
      operationId: createRosterRow
      summary: Add one row. A code is unique across sites.
      x-access: coordinator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterRowWrite' }
      responses:
        '200':
          description: The new row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteCreatedResource' }
  /roster/{rowId}:
    put:
      operationId: updateRosterRow
      summary: Change a row. Answers 409 `row_claimed` once someone has enrolled with it.
      x-access: coordinator
      parameters: [{ $ref: '#/components/parameters/RosterRowId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RosterRowWrite' }
      responses:
        '204': { description: Saved. }
    delete:
      operationId: deleteRosterRow
      summary: Remove a row. Answers 409 `row_claimed` once someone has enrolled with it.
      x-access: coordinator
      parameters: [{ $ref: '#/components/parameters/RosterRowId' }]
      responses:
        '204': { description: Removed. }
  /roster-imports/preview:
    post:
      operationId: previewRosterImport
      summary: Report what importing a CSV or XLSX file would change, or its faults. Stores nothing.
      x-access: coordinator
      x-max-body-bytes: 10485760
      parameters: [{ $ref: '#/components/parameters/RosterDateOrderParameter' }]
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterImportPreview' }
  /roster-imports:
    post:
      operationId: importRoster
      summary: Import a CSV or XLSX file, all or nothing. Repeating an import changes nothing.
      x-access: coordinator
      x-max-body-bytes: 10485760
      parameters: [{ $ref: '#/components/parameters/RosterDateOrderParameter' }]
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: Imported.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterImportCounts' }
components:
  parameters:
    RosterRowId: { name: rowId, in: path, required: true, schema: { type: string, format: uuid } }
    RosterDateOrderParameter:
      name: dateOrder
      in: query
      description: How to read dates such as 03/04/1961. Without it, a row of the file must settle the order.
      schema: { $ref: '#/components/schemas/RosterDateOrder' }
  schemas:
    RosterDateOrder: { type: string, enum: [day_first, month_first] }
    RosterRowWrite:
      type: object
      required: [participantCode, birthDate]
      properties:
        participantCode: { type: string, maxLength: 64 }
        birthDate: { type: string, format: date }
        name: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
        phone: { type: string, maxLength: 32, x-go-type-skip-optional-pointer: true }
    RosterRow:
      type: object
      required: [id, participantCode, birthDate, name, phone]
      properties:
        id: { type: string, format: uuid }
        participantCode: { type: string }
        birthDate: { type: string, format: date }
        name: { type: string, description: "The participant's, once the row is claimed." }
        phone: { type: string, description: "The participant's, once the row is claimed." }
        participantId: { type: string, format: uuid, description: Absent until the row is claimed. }
        status: { $ref: '#/components/schemas/ParticipantStatus' }
    RosterPage:
      type: object
      required: [items, pageCount, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterRow' } }
        pageCount: { type: integer }
        totalCount: { type: integer, description: The number of rows that match the search. }
    RosterImportCounts:
      type: object
      required: [addedCount, updatedCount, unchangedCount]
      properties:
        addedCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
    RosterImportPreview:
      type: object
      required: [counts, changes, faults, faultCount]
      properties:
        counts: { $ref: '#/components/schemas/RosterImportCounts' }
        changes:
          description: The first 100 changes, updates before additions.
          type: array
          items: { $ref: '#/components/schemas/RosterChange' }
        faults:
          description: The first 100 faults. A file with any fault cannot be imported.
          type: array
          items: { $ref: '#/components/schemas/RosterFault' }
        faultCount: { type: integer }
    RosterChange:
      type: object
      required: [after]
      properties:
        before: { $ref: '#/components/schemas/RosterRowWrite' }
        after: { $ref: '#/components/schemas/RosterRowWrite' }
    RosterFault:
      type: object
      required: [cause, rowNumber, value, otherRowNumber]
      properties:
        cause: { $ref: '#/components/schemas/RosterFaultCause' }
        rowNumber: { type: integer, description: 'The line or sheet row, from 1; 0 for a fault of the whole file.' }
        value: { type: string, description: The text at fault. May be empty. }
        otherRowNumber: { type: integer, description: 'The row that this one conflicts with, or 0.' }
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
