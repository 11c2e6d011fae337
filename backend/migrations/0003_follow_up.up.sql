-- The server's time zone data may be newer than PostgreSQL's. These two functions fall back to UTC,
-- so that one phone's zone can fail neither a save nor the patient list.
CREATE FUNCTION get_local_date(instant timestamptz, zone_name text)
RETURNS date LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
    RETURN (instant AT TIME ZONE zone_name)::date;
EXCEPTION WHEN invalid_parameter_value THEN
    RETURN (instant AT TIME ZONE 'UTC')::date;
END;
$$;

CREATE FUNCTION get_day_end(local_date date, zone_name text)
RETURNS timestamptz LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
    RETURN (local_date + 1)::timestamp AT TIME ZONE zone_name;
EXCEPTION WHEN invalid_parameter_value THEN
    RETURN (local_date + 1)::timestamp AT TIME ZONE 'UTC';
END;
$$;

-- A summary of the diary, maintained by triggers on entry, so that indexes can order the patient list.
ALTER TABLE participant
    ADD COLUMN latest_entry_date date,
    ADD COLUMN latest_max_grade integer NOT NULL DEFAULT 0,
    -- The latest entry's symptoms that are 2 or more grades above the previous entry's, or NULL.
    ADD COLUMN grade_rises jsonb,
    -- When any entry last arrived. A late upload changes this without being the latest entry.
    ADD COLUMN diary_updated_at timestamptz,
    -- The midnight that ends latest_entry_date in her zone; in 1970 if she has no entry.
    ADD COLUMN recorded_until timestamptz NOT NULL
        GENERATED ALWAYS AS (get_day_end(coalesce(latest_entry_date, '1970-01-01'::date), time_zone)) STORED;
CREATE INDEX ON participant (site_id, recorded_until, latest_max_grade, id) WHERE status = 'active';
CREATE INDEX ON participant (site_id, latest_max_grade, id) WHERE status = 'active' AND grade_rises IS NOT NULL;
CREATE INDEX ON participant (site_id, withdrawal_requested_at) WHERE withdrawal_requested_at IS NOT NULL;
CREATE INDEX ON participant (site_id, participant_code) WHERE status IN ('suspended', 'withdrawn', 'completed');

CREATE FUNCTION update_diary_summary() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    diary record;
BEGIN
    FOR diary IN SELECT participant_id, max(received_at) AS updated_at FROM changed_entry GROUP BY participant_id LOOP
        UPDATE participant
        SET latest_entry_date = latest.date,
            latest_max_grade = coalesce(latest.max_grade, 0),
            diary_updated_at = greatest(diary_updated_at, diary.updated_at),
            grade_rises = (
                SELECT jsonb_agg(jsonb_build_object(
                    'symptomId', item."symptomId", 'fromGrade', coalesce(earlier.grade, 0), 'toGrade', item.grade
                ))
                FROM jsonb_to_recordset(latest.items) AS item ("symptomId" text, grade integer)
                LEFT JOIN jsonb_to_recordset(latest.previous_items) AS earlier ("symptomId" text, grade integer)
                    USING ("symptomId")
                WHERE latest.previous_items IS NOT NULL AND item.grade - coalesce(earlier.grade, 0) >= 2
            )
        FROM (SELECT) AS one_row LEFT JOIN (
            SELECT date, max_grade, items, lead(items) OVER (ORDER BY date DESC) AS previous_items
            FROM entry
            -- No zone is over a day ahead of UTC. A later date comes from a wrong phone clock, and
            -- would stay the latest entry until that date.
            WHERE participant_id = diary.participant_id AND date <= (received_at AT TIME ZONE 'UTC')::date + 1
            ORDER BY date DESC LIMIT 1
        ) latest ON true
        WHERE participant.id = diary.participant_id;
    END LOOP;
    RETURN NULL;
END;
$$;
CREATE TRIGGER summarise_inserts AFTER INSERT ON entry REFERENCING NEW TABLE AS changed_entry
    FOR EACH STATEMENT EXECUTE FUNCTION update_diary_summary();
CREATE TRIGGER summarise_updates AFTER UPDATE ON entry REFERENCING NEW TABLE AS changed_entry
    FOR EACH STATEMENT EXECUTE FUNCTION update_diary_summary();

-- The days up to and including today since an active participant's latest entry, activation or
-- absence, whichever is last.
CREATE FUNCTION count_days_without_record(target participant, instant timestamptz)
RETURNS integer LANGUAGE plpgsql STABLE AS $$
DECLARE
    today date := get_local_date(instant, target.time_zone);
    absent_until date;
BEGIN
    IF target.status <> 'active' THEN
        RETURN 0;
    END IF;
    SELECT end_date INTO absent_until FROM absence
    WHERE participant_id = target.id AND start_date <= today ORDER BY end_date DESC LIMIT 1;
    RETURN greatest(0, today - greatest(
        target.latest_entry_date, get_local_date(target.status_changed_at, target.time_zone), absent_until
    ));
END;
$$;

CREATE TABLE diary_review (
    account_id       uuid NOT NULL REFERENCES account,
    participant_id   uuid NOT NULL REFERENCES participant,
    -- The participant's diary_updated_at, as this staff member saw it.
    reviewed_through timestamptz NOT NULL,
    PRIMARY KEY (account_id, participant_id)
);

CREATE TABLE entry_annotation (
    id         uuid PRIMARY KEY,
    entry_id   uuid NOT NULL REFERENCES entry,
    author_id  uuid NOT NULL REFERENCES account,
    text       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON entry_annotation (entry_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entry_annotation
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

ALTER TABLE alert
    ADD COLUMN escalated_at timestamptz,
    ADD COLUMN escalation_count integer NOT NULL DEFAULT 0;
-- 'emergency' sorts before 'urgent'.
CREATE INDEX alert_inbox_order ON alert (urgency, opened_at, id) WHERE status = 'open';
CREATE INDEX ON alert (acknowledged_at, id) WHERE status = 'acknowledged';

-- When each open alert next escalates. It follows the site's current settings.
CREATE VIEW alert_escalation AS
SELECT alert.id AS alert_id,
       (coalesce(alert.escalated_at, alert.opened_at) + interval '1 minute' * CASE alert.urgency
           WHEN 'emergency' THEN site.emergency_escalation_minutes ELSE site.urgent_escalation_minutes
       END)::timestamptz AS due_at
FROM alert
JOIN participant ON participant.id = alert.participant_id
JOIN site ON site.id = participant.site_id
WHERE alert.status = 'open';
