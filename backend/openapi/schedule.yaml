paths:
  /cycles:
    get:
      operationId: listCycles
      summary: The caller's cycles, by start date.
      x-access: patient
      responses:
        '200':
          description: The cycles.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Cycle' } }
  /recorded-dates:
    get:
      operationId: listRecordedDates
      summary: Every date on which the caller has an entry, oldest first.
      x-access: patient
      responses:
        '200':
          description: The dates.
          content:
            application/json:
              schema: { type: array, items: { type: string, format: date } }
  /events:
    get:
      operationId: listCalendarEvents
      summary: The caller's trial, visit and personal events, by start.
      x-access: patient
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/CalendarEvent' } }
    post:
      operationId: savePersonalEvent
      summary: Add, replace or delete a personal event. A trial or visit event answers 403 `event_read_only`.
      x-access: patient
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PersonalEventWrite' }
      responses:
        '200':
          description: The write is applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WriteReceipt' }
  /participants/{participantId}/cycles:
    get:
      operationId: listParticipantCycles
      summary: A participant's cycles, by start date.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The cycles.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Cycle' } }
    post:
      operationId: planCycles
      summary: Add a block of consecutive cycles. An overlap answers 409 `cycle_overlap`.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CycleBlock' }
      responses:
        '200':
          description: All of the participant's cycles.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Cycle' } }
  /participants/{participantId}/cycles/{cycleId}:
    put:
      operationId: updateCycle
      summary: Change one cycle. Its repeating events follow it.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ScheduleCycleId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CycleDetails' }
      responses:
        '204': { description: The cycle is changed. }
  /participants/{participantId}/cycles/{cycleId}/postponement:
    get:
      operationId: previewCyclePostponement
      summary: What postponing a cycle to `startDate` would move. It changes nothing.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ScheduleCycleId'
        - { name: startDate, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CyclePostponementPreview' }
    post:
      operationId: postponeCycle
      summary: Move a cycle, all later ones and their events by the same number of days.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ScheduleCycleId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CyclePostponement' }
      responses:
        '204': { description: The cycles are moved. }
  /participants/{participantId}/cycles/{cycleId}/cancellation:
    post:
      operationId: cancelCycles
      summary: Delete a cycle and all later ones, with their upcoming repeating events.
      x-access: coordinator
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ScheduleCycleId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CycleCancellation' }
      responses:
        '204': { description: The cycles are deleted. }
  /participants/{participantId}/events:
    get:
      operationId: listScheduledEvents
      summary: A participant's trial and visit events, by start.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ScheduledEvent' } }
  /participants/{participantId}/events/{eventId}:
    put:
      operationId: updateScheduledEvent
      summary: Change a trial or visit event.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ScheduledEventId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduledEventChange' }
      responses:
        '204': { description: The event is changed. }
    delete:
      operationId: deleteScheduledEvent
      summary: Delete a trial or visit event.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
        - $ref: '#/components/parameters/ScheduledEventId'
        - { name: includesLater, in: query, description: 'Also deletes the later occurrences, and ends the series.', schema: { type: boolean } }
      responses:
        '204': { description: The event is deleted. }
  /schedule:
    get:
      operationId: listAgenda
      summary: A page of the trial and visit events of the active participants whom the caller may see, by start.
      x-access: staff
      parameters:
        - { name: from, in: query, required: true, description: "A date in the site's time zone.", schema: { type: string, format: date } }
        - { name: dayCount, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 42 } }
        - { name: afterStart, in: query, description: "The `start` of the previous page's last event.", schema: { type: string, format: date-time } }
        - { name: afterId, in: query, description: "The `id` of the previous page's last event.", schema: { type: string, format: uuid } }
      responses:
        '200':
          description: Up to 100 events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleAgendaPage' }
    post:
      operationId: scheduleEvents
      summary: Add an event for each participant, or for none if one is refused.
      x-access: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduleRequest' }
      responses:
        '200':
          description: The events are added.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleResult' }
components:
  parameters:
    ScheduleCycleId: { name: cycleId, in: path, required: true, schema: { type: string, format: uuid } }
    ScheduledEventId: { name: eventId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    Cycle:
      type: object
      required: [id, number, startDate, lengthDays, regimen]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        startDate: { type: string, format: date }
        lengthDays: { type: integer, minimum: 7, maximum: 42 }
        regimen: { type: string }
    CycleDetails:
      type: object
      required: [regimen, startDate, lengthDays]
      properties:
        regimen: { type: string, maxLength: 80 }
        startDate: { type: string, format: date }
        lengthDays: { type: integer, minimum: 7, maximum: 42 }
    CycleBlock:
      allOf:
        - $ref: '#/components/schemas/CycleDetails'
        - type: object
          required: [cycleCount]
          properties:
            cycleCount: { type: integer, minimum: 1, maximum: 24 }
    CyclePostponement:
      type: object
      required: [startDate]
      properties:
        startDate: { type: string, format: date, description: "The cycle's new start. A repeated request is refused, since the date must be later than the current one." }
        fixedEventIds: { type: array, maxItems: 2000, items: { type: string, format: uuid }, description: Events of the preview that keep their date., x-go-type-skip-optional-pointer: true }
        reason: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    CyclePostponementPreview:
      type: object
      required: [dayCount, cycles, events, retaggedEntryCount]
      properties:
        dayCount: { type: integer }
        cycles: { type: array, items: { $ref: '#/components/schemas/Cycle' }, description: As they are now. }
        events: { type: array, items: { $ref: '#/components/schemas/ScheduledEvent' }, description: As they are now. }
        retaggedEntryCount: { type: integer, description: "The entries dated between the cycle's current and new start." }
    CycleCancellation:
      type: object
      properties:
        reason: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    CalendarEventType: { type: string, enum: [trial, visit, personal] }
    CalendarEvent:
      type: object
      required: [id, type, title, note, start, end]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CalendarEventType' }
        title: { type: string }
        note: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    PersonalEventContent:
      type: object
      required: [title, note, start, end]
      properties:
        title: { type: string, maxLength: 120 }
        note: { type: string, maxLength: 2000 }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time, description: 'After `start`, by at most 366 days.' }
    PersonalEventWrite:
      description: Without `content`, the write deletes the event.
      allOf:
        - $ref: '#/components/schemas/WriteEnvelope'
        - type: object
          required: [eventId]
          properties:
            eventId: { type: string, format: uuid }
            content: { $ref: '#/components/schemas/PersonalEventContent' }
    ScheduledEventType: { type: string, enum: [trial, visit] }
    ScheduleClockTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$', description: "HH:MM on the site's wall clock." }
    ScheduledEventDetails:
      type: object
      required: [type, title, note, startTime, endTime]
      properties:
        type: { $ref: '#/components/schemas/ScheduledEventType' }
        title: { type: string, maxLength: 120 }
        note: { type: string, maxLength: 2000 }
        startTime: { $ref: '#/components/schemas/ScheduleClockTime' }
        endTime: { $ref: '#/components/schemas/ScheduleClockTime' }
    ScheduledEvent:
      type: object
      required: [id, participantId, details, date, start, end, isRepeating]
      properties:
        id: { type: string, format: uuid }
        participantId: { type: string, format: uuid }
        details: { $ref: '#/components/schemas/ScheduledEventDetails' }
        date: { type: string, format: date, description: "In the site's time zone." }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        isRepeating: { type: boolean }
    ScheduledEventChange:
      type: object
      required: [details, date]
      properties:
        details: { $ref: '#/components/schemas/ScheduledEventDetails' }
        date: { type: string, format: date }
        includesLater: { type: boolean, description: 'Also applies `details` to the later occurrences, which keep their dates.', x-go-type-skip-optional-pointer: true }
    ScheduleRequest:
      description: It has either `date` or `cycleDays`.
      type: object
      required: [participantIds, details]
      properties:
        participantIds: { type: array, minItems: 1, maxItems: 100, uniqueItems: true, items: { type: string, format: uuid } }
        details: { $ref: '#/components/schemas/ScheduledEventDetails' }
        date: { type: string, format: date }
        cycleDays:
          description: Repeats the event on these days of every cycle, from today on, including cycles that are planned later.
          type: array
          maxItems: 42
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 42 }
          x-go-type-skip-optional-pointer: true
        regimen: { type: string, maxLength: 80, description: Limits `cycleDays` to the cycles of this regimen., x-go-type-skip-optional-pointer: true }
    ScheduleResult:
      type: object
      required: [eventCount]
      properties:
        eventCount: { type: integer }
    ScheduleAgendaItem:
      type: object
      required: [event, participantName, participantCode]
      properties:
        event: { $ref: '#/components/schemas/ScheduledEvent' }
        participantName: { type: string }
        participantCode: { type: string }
    ScheduleAgendaPage:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScheduleAgendaItem' } }
        hasMore: { type: boolean }
