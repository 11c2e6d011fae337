-- A rule that puts an event on given days of a participant's cycles, including those planned later.
CREATE TABLE event_series (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    participant_id   uuid NOT NULL REFERENCES participant,
    cycle_days       integer[] NOT NULL,
    -- Empty for every regimen.
    regimen          text NOT NULL,
    type             text NOT NULL CHECK (type IN ('trial', 'visit')),
    title            text NOT NULL,
    note             text NOT NULL,
    -- Minutes after midnight on the site's wall clock.
    start_minute     integer NOT NULL,
    duration_minutes integer NOT NULL,
    is_ended         boolean NOT NULL DEFAULT false
);
CREATE INDEX ON event_series (participant_id);

-- A trial or visit event, which staff write.
CREATE TABLE scheduled_event (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    participant_id uuid NOT NULL REFERENCES participant,
    type           text NOT NULL CHECK (type IN ('trial', 'visit')),
    title          text NOT NULL,
    note           text NOT NULL,
    start_at       timestamptz NOT NULL,
    end_at         timestamptz NOT NULL CHECK (end_at > start_at),
    created_by     uuid NOT NULL REFERENCES account,
    -- The last three are set for an occurrence of a series.
    series_id      uuid REFERENCES event_series,
    cycle_id       uuid REFERENCES cycle ON DELETE SET NULL,
    cycle_day      integer
);
CREATE INDEX ON scheduled_event (participant_id, start_at);
CREATE INDEX ON scheduled_event (start_at, id);
CREATE INDEX ON scheduled_event (cycle_id) WHERE cycle_id IS NOT NULL;

-- A participant's own plan. It has a table of its own, which no staff query reads.
CREATE TABLE personal_event (
    participant_id uuid NOT NULL REFERENCES participant,
    id             uuid NOT NULL,
    title          text NOT NULL,
    note           text NOT NULL,
    start_at       timestamptz NOT NULL,
    end_at         timestamptz NOT NULL CHECK (end_at > start_at),
    PRIMARY KEY (participant_id, id)
);

-- The writes already applied, so that a repeated upload cannot undo a later edit or deletion.
CREATE TABLE personal_event_write (
    participant_id uuid NOT NULL REFERENCES participant,
    id             uuid NOT NULL,
    PRIMARY KEY (participant_id, id)
);
