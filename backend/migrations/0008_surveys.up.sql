CREATE TABLE survey_question_set (
    -- NULL for version 1, with which every site begins. A site's own versions start at 2.
    site_id      uuid REFERENCES site,
    version      integer NOT NULL,
    title        text NOT NULL,
    introduction text NOT NULL,
    -- The licence or copyright notice, shown to patients and staff.
    attribution  text NOT NULL,
    is_validated boolean NOT NULL,
    questions    jsonb NOT NULL,
    created_by   uuid REFERENCES account,
    created_at   timestamptz,
    CONSTRAINT one_question_set_per_version UNIQUE (site_id, version),
    CHECK ((site_id IS NULL) = (version = 1))
);

INSERT INTO survey_question_set (version, title, introduction, attribution, is_validated, questions)
SELECT 1, 'How life is going', 'Think about the last 7 days. There are no right or wrong answers.', '', false,
       jsonb_agg(jsonb_build_object(
           'id', id, 'domain', domain, 'text', text, 'isReversed', is_reversed,
           'labels', jsonb_build_array('On no days', 'On a day or two', 'On about half the days', 'On most days', 'Every day')
       ) ORDER BY position)
FROM (VALUES
    (1, 'strength', 'physical', 'How often did your body feel strong enough for your plans?', false),
    (2, 'discomfort', 'physical', 'How often did side effects make you stop and lie down?', true),
    (3, 'rested', 'physical', 'How often did you wake up feeling rested?', false),
    (4, 'calm', 'emotional', 'How often did your mind feel settled?', false),
    (5, 'worry', 'emotional', 'How often did thoughts about treatment crowd out other things?', true),
    (6, 'like_myself', 'emotional', 'How often did you feel like yourself?', false),
    (7, 'company', 'social', 'How often did you have a good chat with someone you like?', false),
    (8, 'help', 'social', 'How often was help there if you wanted it?', false),
    (9, 'left_out', 'social', 'How often did you miss out on time with others because of treatment?', true),
    (10, 'home', 'daily', 'How often could you do the jobs at home that matter to you?', false),
    (11, 'pastimes', 'daily', 'How often did you do something just because you enjoy it?', false),
    (12, 'routine', 'daily', 'How often did treatment upset your usual routine?', true)
) AS question (position, id, domain, text, is_reversed);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON survey_question_set
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE survey (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    participant_id       uuid NOT NULL REFERENCES participant,
    -- Not a foreign key: a survey outlives a cancelled cycle, since its answers may be on a phone.
    cycle_id             uuid NOT NULL UNIQUE,
    cycle_number         integer NOT NULL,
    due_date             date NOT NULL,
    -- The due dates that the survey had before its cycle moved. An offline phone still uses them.
    earlier_due_dates    date[] NOT NULL DEFAULT '{}',
    status               text NOT NULL
        CHECK (status IN ('scheduled', 'due', 'draft', 'submitted', 'missed', 'cancelled')),
    answers              jsonb NOT NULL DEFAULT '[]',
    score                double precision CHECK (score BETWEEN 0 AND 100),
    -- The columns below describe the write that stored answers, and are unset until there is one.
    write_id             uuid,
    question_set_version integer,
    recorded_at          timestamptz,
    utc_offset_minutes   integer,
    time_zone            text,
    received_at          timestamptz,
    -- True when the window had closed by received_at.
    is_late              boolean NOT NULL DEFAULT false,
    -- The request's sentAt minus received_at.
    clock_skew_seconds   bigint NOT NULL DEFAULT 0,
    CHECK ((status = 'submitted') = (score IS NOT NULL))
);
CREATE INDEX ON survey (participant_id, due_date);
CREATE INDEX ON survey (due_date) WHERE status IN ('scheduled', 'due', 'draft');
