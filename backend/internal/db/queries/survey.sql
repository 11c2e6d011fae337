-- name: GetSurveyParticipant :one
SELECT site_id, status, status_changed_at, time_zone FROM participant WHERE id = @id;

-- name: LockSurveyParticipant :exec
-- Serialises the changes to one participant's surveys.
SELECT FROM participant WHERE id = @id FOR NO KEY UPDATE;

-- name: ListStoredSurveys :many
SELECT * FROM survey WHERE participant_id = @participant_id;

-- name: StoreSurveySchedule :exec
INSERT INTO survey (participant_id, cycle_id, cycle_number, due_date, earlier_due_dates, status)
VALUES (@participant_id, @cycle_id, @cycle_number, @due_date, coalesce(@earlier_due_dates::date[], '{}'), @status)
ON CONFLICT (cycle_id) DO UPDATE SET
    cycle_number = excluded.cycle_number, due_date = excluded.due_date,
    earlier_due_dates = excluded.earlier_due_dates, status = excluded.status;

-- name: StoreSurveyAnswers :exec
UPDATE survey SET
    status = @status, due_date = @due_date, answers = @answers, score = @score, write_id = @write_id,
    question_set_version = @question_set_version, recorded_at = @recorded_at,
    utc_offset_minutes = @utc_offset_minutes, time_zone = @time_zone, received_at = @received_at,
    is_late = @is_late, clock_skew_seconds = @clock_skew_seconds
WHERE cycle_id = @cycle_id;

-- name: ListSurveyTransitionCandidates :many
-- Lists the next date on which each active participant's stored surveys change, up to last_date.
SELECT participant.id AS participant_id, participant.time_zone, min(transition.date)::date AS transition_date
FROM (
    SELECT survey.participant_id,
           survey.due_date + CASE WHEN survey.status = 'scheduled' THEN 0 ELSE @window_days::integer END AS date
    FROM survey
    WHERE survey.status IN ('scheduled', 'due', 'draft') AND survey.due_date <= @last_date::date
    UNION ALL
    SELECT cycle.participant_id, cycle.start_date
    FROM cycle
    WHERE NOT EXISTS (SELECT FROM survey WHERE survey.cycle_id = cycle.id AND survey.status <> 'cancelled')
) AS transition
JOIN participant ON participant.id = transition.participant_id
WHERE participant.status = 'active' AND transition.date <= @last_date::date
GROUP BY participant.id;

-- name: ListSurveyQuestionSets :many
SELECT sqlc.embed(survey_question_set), account.name AS author_name
FROM survey_question_set
LEFT JOIN account ON account.id = survey_question_set.created_by
WHERE (survey_question_set.site_id = @site_id::uuid OR survey_question_set.site_id IS NULL)
  AND survey_question_set.version <= @max_version::integer
ORDER BY survey_question_set.version DESC
LIMIT @row_limit::integer;

-- name: InsertSurveyQuestionSet :exec
INSERT INTO survey_question_set (
    site_id, version, title, introduction, attribution, is_validated, questions, created_by, created_at
) VALUES (@site_id, @version, @title, @introduction, @attribution, @is_validated, @questions, @created_by, @created_at);

-- name: RenumberSurvey :exec
UPDATE survey SET cycle_number = @cycle_number WHERE cycle_id = @cycle_id;
