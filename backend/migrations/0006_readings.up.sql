CREATE TABLE reading (
    id                 uuid PRIMARY KEY,
    -- Orders readings with equal measured_at, such as those imported together with no timestamp.
    sequence           bigint GENERATED ALWAYS AS IDENTITY,
    participant_id     uuid NOT NULL REFERENCES participant,
    -- The date of measured_at in time_zone.
    date               date NOT NULL,
    measured_at        timestamptz NOT NULL,
    time_quality       text NOT NULL CHECK (time_quality IN ('exact', 'estimated', 'unreliable')),
    systolic           integer NOT NULL CHECK (systolic BETWEEN 60 AND 260),
    diastolic          integer NOT NULL CHECK (diastolic BETWEEN 30 AND 160),
    pulse              integer CHECK (pulse BETWEEN 30 AND 220),
    source             text NOT NULL CHECK (source IN ('device', 'manual')),
    device_serial      text,
    -- The monitor's own wall-clock text. It has no zone, so it is the same from any phone.
    device_time        text,
    is_urgent          boolean NOT NULL,
    recorded_at        timestamptz NOT NULL,
    utc_offset_minutes integer NOT NULL,
    time_zone          text NOT NULL,
    received_at        timestamptz NOT NULL,
    -- The request's sentAt minus received_at.
    clock_skew_seconds bigint NOT NULL,
    CHECK (systolic > diastolic),
    CHECK ((source = 'device') = (device_serial IS NOT NULL)),
    -- NULLs are distinct, so readings with no device_time are all kept.
    CONSTRAINT reading_is_imported_once UNIQUE (participant_id, device_serial, device_time)
);
CREATE INDEX ON reading (participant_id, measured_at, sequence);
CREATE INDEX ON reading (participant_id, date);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON reading
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- A day for which the health store has no data has no row.
CREATE TABLE step_total (
    participant_id uuid NOT NULL REFERENCES participant,
    date           date NOT NULL,
    steps          integer NOT NULL CHECK (steps BETWEEN 0 AND 100000),
    -- When the phone read the total from its health store.
    recorded_at    timestamptz NOT NULL,
    received_at    timestamptz NOT NULL,
    PRIMARY KEY (participant_id, date)
);
