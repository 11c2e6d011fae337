CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE cycle (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    participant_id uuid NOT NULL REFERENCES participant,
    number         integer NOT NULL,
    start_date     date NOT NULL,
    length_days    integer NOT NULL CHECK (length_days BETWEEN 7 AND 42),
    regimen        text NOT NULL,
    -- Deferred, so that one transaction can shift consecutive cycles.
    CONSTRAINT cycles_do_not_overlap EXCLUDE USING gist (
        participant_id WITH =, daterange(start_date, start_date + length_days) WITH &&
    ) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON cycle (participant_id, start_date);

CREATE TABLE catalogue (
    site_id    uuid NOT NULL REFERENCES site,
    version    integer NOT NULL,
    symptoms   jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (site_id, version)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON catalogue
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- One row a participant and date, holding a copy of its current revision.
CREATE TABLE entry (
    id                uuid PRIMARY KEY,
    participant_id    uuid NOT NULL REFERENCES participant,
    date              date NOT NULL,
    -- The latest cycle that started on or before date.
    cycle_id          uuid REFERENCES cycle ON DELETE SET NULL,
    revision_id       uuid NOT NULL,
    revision_count    integer NOT NULL,
    catalogue_version integer NOT NULL,
    items             jsonb NOT NULL,
    emotion_temp      integer CHECK (emotion_temp BETWEEN 0 AND 100),
    max_grade         integer NOT NULL CHECK (max_grade BETWEEN 0 AND 4),
    urgency           text NOT NULL CHECK (urgency IN ('none', 'urgent', 'emergency')),
    recorded_at       timestamptz NOT NULL,
    received_at       timestamptz NOT NULL,
    UNIQUE (participant_id, date)
) WITH (fillfactor = 90);

CREATE TABLE entry_revision (
    id                 uuid PRIMARY KEY,
    entry_id           uuid NOT NULL REFERENCES entry,
    number             integer NOT NULL,
    -- As the phone named it; the server may never have received that revision.
    base_revision_id   uuid,
    -- True for the revision that the server writes to combine two phones' revisions.
    is_merge           boolean NOT NULL,
    is_partial         boolean NOT NULL,
    catalogue_version  integer NOT NULL,
    items              jsonb NOT NULL,
    emotion_temp       integer CHECK (emotion_temp BETWEEN 0 AND 100),
    urgency            text NOT NULL CHECK (urgency IN ('none', 'urgent', 'emergency')),
    recorded_at        timestamptz NOT NULL,
    utc_offset_minutes integer NOT NULL,
    time_zone          text NOT NULL,
    received_at        timestamptz NOT NULL,
    -- True when the entry's date had ended by received_at.
    is_late            boolean NOT NULL,
    -- The request's sentAt minus received_at.
    clock_skew_seconds bigint NOT NULL,
    UNIQUE (entry_id, number)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entry_revision
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE photo (
    id             uuid PRIMARY KEY,
    participant_id uuid NOT NULL REFERENCES participant,
    blob_key       text NOT NULL,
    width          integer NOT NULL,
    height         integer NOT NULL,
    uploaded_at    timestamptz NOT NULL
);

CREATE TABLE alert (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    participant_id  uuid NOT NULL REFERENCES participant,
    entry_id        uuid REFERENCES entry,
    reading_id      uuid,
    urgency         text NOT NULL CHECK (urgency IN ('urgent', 'emergency')),
    max_grade       integer NOT NULL,
    causes          jsonb NOT NULL,
    -- Incremented by each new or worse cause. An acknowledgement names the version it saw.
    version         integer NOT NULL DEFAULT 1,
    status          text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'acknowledged')),
    opened_at       timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    acknowledged_by uuid REFERENCES account,
    acknowledged_at timestamptz,
    outcome         text,
    note            text NOT NULL DEFAULT '',
    CHECK (num_nonnulls(entry_id, reading_id) = 1)
);
CREATE UNIQUE INDEX one_open_alert_per_entry ON alert (entry_id) WHERE status = 'open';
CREATE INDEX ON alert (entry_id);
CREATE INDEX ON alert (reading_id) WHERE reading_id IS NOT NULL;
CREATE INDEX ON alert (participant_id, opened_at);
CREATE INDEX ON alert (participant_id) WHERE status = 'open';
