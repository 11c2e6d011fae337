paths:
  /reports:
    get:
      operationId: listReports
      summary: The reports of the caller's cycles that have begun, newest first.
      x-access: patient
      responses:
        '200':
          description: The reports.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/CycleReport' } }
  /reports/{cycleId}:
    get:
      operationId: getReport
      summary: The report of a cycle that has begun, for its participant and the staff who may see her.
      x-access: member
      parameters:
        - { name: cycleId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CycleReport' }
  /participants/{participantId}/reports:
    get:
      operationId: listParticipantReports
      summary: The participant's cycles that have a report, newest first.
      x-access: staff
      parameters:
        - $ref: '#/components/parameters/ParticipantId'
      responses:
        '200':
          description: The cycles.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Cycle' } }
components:
  schemas:
    ReportStatus: { type: string, enum: [in_progress, issued] }
    ReportMean: { type: number, format: double, nullable: true, description: Null when there is no data. }
    ReportFigures:
      type: object
      required: [recordedDayCount, gapEntryCount, meanEmotionTemp, meanSteps, meanSystolic, meanDiastolic, meanPulse]
      properties:
        recordedDayCount: { type: integer, description: Out of the `lengthDays` of the cycle. }
        gapEntryCount: { type: integer, description: Entries after the last day of the cycle. They count in maximums and means. }
        meanEmotionTemp: { $ref: '#/components/schemas/ReportMean' }
        meanSteps: { $ref: '#/components/schemas/ReportMean' }
        meanSystolic: { $ref: '#/components/schemas/ReportMean' }
        meanDiastolic: { $ref: '#/components/schemas/ReportMean' }
        meanPulse: { $ref: '#/components/schemas/ReportMean' }
    ReportGrades:
      type: object
      required: [maxGrade, meanGrade]
      properties:
        maxGrade: { $ref: '#/components/schemas/Grade' }
        meanGrade: { type: number, format: double, description: Over every recorded day; one that does not list the symptom counts as 0. }
    ReportSymptom:
      allOf:
        - $ref: '#/components/schemas/ReportGrades'
        - type: object
          required: [symptomId, name, presentDayCount]
          properties:
            symptomId: { type: string }
            name: { type: string }
            presentDayCount: { type: integer, description: Days with a grade above 0. }
            previous: { $ref: '#/components/schemas/ReportGrades' }
    ReportDay:
      type: object
      required: [day, date, isRecorded, grades]
      properties:
        day: { type: integer }
        date: { type: string, format: date }
        isRecorded: { type: boolean }
        grades: { type: object, description: The grades above 0 by symptom id., additionalProperties: { type: integer } }
        emotionTemp: { type: integer }
        steps: { type: integer }
        systolic: { type: number, format: double, description: The mean of the day. }
        diastolic: { type: number, format: double }
        pulse: { type: number, format: double }
    ReportComparison:
      type: object
      required: [cycle, figures]
      properties:
        cycle: { $ref: '#/components/schemas/Cycle' }
        figures: { $ref: '#/components/schemas/ReportFigures' }
    CycleReport:
      type: object
      required: [participantName, participantCode, cycle, status, elapsedDayCount, figures, symptoms, days]
      properties:
        participantName: { type: string }
        participantCode: { type: string }
        cycle: { $ref: '#/components/schemas/Cycle' }
        status: { $ref: '#/components/schemas/ReportStatus' }
        elapsedDayCount: { type: integer, description: How many of `days` have begun. }
        figures: { $ref: '#/components/schemas/ReportFigures' }
        symptoms:
          description: The symptoms of this cycle and the previous one, worst first. Empty if no day is recorded.
          type: array
          items: { $ref: '#/components/schemas/ReportSymptom' }
        days:
          description: Every day of the cycle, then the days before the next cycle up to the last one with data.
          type: array
          items: { $ref: '#/components/schemas/ReportDay' }
        previous: { $ref: '#/components/schemas/ReportComparison' }
