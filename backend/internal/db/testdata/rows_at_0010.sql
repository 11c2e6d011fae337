-- A site as migration 0010 stored it: one participant with two entries, an open alert and audit rows.
INSERT INTO trial (registry_id, title, overall_status) VALUES ('NCT00000000', 'Diary trial', 'RECRUITING');
INSERT INTO site (trial_id, name, time_zone) SELECT id, 'North Hospital', 'Europe/London' FROM trial;
INSERT INTO account (email, role) VALUES ('patient@example.org', 'patient');

INSERT INTO participant (
    account_id, site_id, participant_code, birth_date, status, status_changed_at, time_zone,
    privacy_notice_version, privacy_accepted_at, enrolled_at, approved_at
)
SELECT account.id, site.id, 'A', '1961-03-14', 'active', '2027-01-09', 'Europe/London', 1, '2027-01-09', '2027-01-09', '2027-01-09'
FROM account, site;

INSERT INTO entry (
    id, participant_id, date, revision_id, revision_count, catalogue_version, items, emotion_temp, max_grade, urgency, recorded_at, received_at
)
SELECT gen_random_uuid(), id, date, gen_random_uuid(), 1, 1,
       format('[{"symptomId": "nausea", "grade": %s, "answers": [], "photoIds": []}]', grade)::jsonb, 60, grade, urgency, date, date
FROM participant, (VALUES (date '2027-01-10', 1, 'none'), ('2027-01-11', 3, 'urgent')) AS day (date, grade, urgency);

INSERT INTO entry_revision (
    id, entry_id, number, is_merge, is_partial, catalogue_version, items, emotion_temp, urgency,
    recorded_at, utc_offset_minutes, time_zone, received_at, is_late, clock_skew_seconds
)
SELECT revision_id, id, 1, false, false, 1, items, emotion_temp, urgency, recorded_at, 0, 'Europe/London', received_at, false, 0 FROM entry;

INSERT INTO alert (participant_id, entry_id, urgency, max_grade, causes, opened_at, updated_at)
SELECT participant_id, id, urgency, max_grade,
       '[{"key": "nausea:grade", "urgency": "urgent", "severity": 3, "summary": "Nausea grade 3"}]', received_at, received_at
FROM entry WHERE urgency = 'urgent';

INSERT INTO audit_event (occurred_at, site_id, actor_id, participant_id, action, resource_id, after)
SELECT received_at, site_id, account_id, participant_id, 'entry.save', entry.id, items
FROM entry JOIN participant ON participant.id = participant_id;
