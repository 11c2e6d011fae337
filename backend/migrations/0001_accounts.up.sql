CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;

CREATE TABLE trial (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    registry_id    text NOT NULL UNIQUE,
    title          text NOT NULL,
    overall_status text NOT NULL,
    fetched_at     timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE site (
    id                           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    trial_id                     uuid NOT NULL REFERENCES trial,
    name                         text NOT NULL,
    time_zone                    text NOT NULL,
    staff_name                   text NOT NULL DEFAULT '',
    staff_phone                  text NOT NULL DEFAULT '',
    staff_email                  text NOT NULL DEFAULT '',
    urgent_phone                 text NOT NULL DEFAULT '',
    emergency_phone              text NOT NULL DEFAULT '',
    crisis_phone                 text NOT NULL DEFAULT '',
    staffed_hours                text NOT NULL DEFAULT '',
    on_call_email                text NOT NULL DEFAULT '',
    high_temperature_celsius     double precision NOT NULL DEFAULT 38,
    low_temperature_celsius      double precision NOT NULL DEFAULT 36,
    high_systolic                integer NOT NULL DEFAULT 180,
    high_diastolic               integer NOT NULL DEFAULT 110,
    low_systolic                 integer NOT NULL DEFAULT 90,
    high_pulse                   integer NOT NULL DEFAULT 120,
    urgent_escalation_minutes    integer NOT NULL DEFAULT 30,
    emergency_escalation_minutes integer NOT NULL DEFAULT 10,
    -- The investigator's approval of the clinical content, as a coordinator recorded it.
    content_approver_name        text,
    content_approved_on          date
);

CREATE TABLE account (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email          text NOT NULL UNIQUE CHECK (email = lower(email)),
    role           text NOT NULL CHECK (role IN ('patient', 'clinician', 'coordinator')),
    -- name and site_id are set for staff only; a patient's are on participant.
    name           text,
    site_id        uuid REFERENCES site,
    created_at     timestamptz NOT NULL DEFAULT now(),
    deactivated_at timestamptz,
    CHECK (role = 'patient' OR (site_id IS NOT NULL AND name IS NOT NULL))
);
CREATE INDEX ON account (site_id) WHERE site_id IS NOT NULL;

CREATE TABLE session (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES account,
    client     text NOT NULL CHECK (client IN ('app', 'portal')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON session (account_id);

CREATE TABLE sign_in_code (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    expires_at    timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE rate_counter (
    key           text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE roster_row (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id          uuid NOT NULL REFERENCES site,
    -- Unique across sites, because an applicant names no site.
    participant_code text NOT NULL UNIQUE,
    birth_date       date NOT NULL,
    name             text NOT NULL DEFAULT '',
    phone            text NOT NULL DEFAULT ''
);
CREATE INDEX ON roster_row (site_id, participant_code);

CREATE TABLE participant (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id             uuid NOT NULL UNIQUE REFERENCES account,
    site_id                uuid NOT NULL REFERENCES site,
    participant_code       text NOT NULL,
    birth_date             date NOT NULL,
    name                   text NOT NULL DEFAULT '',
    phone                  text NOT NULL DEFAULT '',
    status                 text NOT NULL
        CHECK (status IN ('pending', 'active', 'rejected', 'suspended', 'withdrawn', 'completed')),
    status_reason          text NOT NULL DEFAULT '',
    status_changed_at      timestamptz NOT NULL,
    time_zone              text NOT NULL,
    privacy_notice_version integer NOT NULL,
    privacy_accepted_at    timestamptz NOT NULL,
    enrolled_at            timestamptz NOT NULL,
    approved_at            timestamptz,
    -- Set while the participant's own request to withdraw awaits a coordinator.
    withdrawal_requested_at timestamptz,
    withdrawal_request_note text NOT NULL DEFAULT ''
);
-- A participant claims the roster row with her code. A rejection frees it.
CREATE UNIQUE INDEX participant_claims_code ON participant (participant_code) WHERE status <> 'rejected';
CREATE INDEX ON participant (site_id, status);

CREATE TABLE care_team_member (
    participant_id uuid NOT NULL REFERENCES participant,
    account_id     uuid NOT NULL REFERENCES account,
    PRIMARY KEY (participant_id, account_id)
);
CREATE INDEX ON care_team_member (account_id);

-- The one definition of which participants a staff member may see.
CREATE VIEW staff_participant AS
SELECT account.id AS account_id, participant.id AS participant_id
FROM account
JOIN participant ON participant.site_id = account.site_id
WHERE account.role = 'coordinator'
UNION ALL
SELECT member.account_id, member.participant_id
FROM care_team_member member
JOIN account ON account.id = member.account_id
WHERE account.role = 'clinician';

CREATE TABLE absence (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    participant_id uuid NOT NULL REFERENCES participant,
    start_date     date NOT NULL,
    end_date       date NOT NULL CHECK (end_date >= start_date),
    reason         text NOT NULL
);
CREATE INDEX ON absence (participant_id, end_date);

CREATE TABLE audit_event (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    occurred_at    timestamptz NOT NULL,
    site_id        uuid,
    -- NULL when the server itself acted, as in a job or a subcommand.
    actor_id       uuid,
    participant_id uuid,
    action         text NOT NULL,
    resource_id    text NOT NULL DEFAULT '',
    before         jsonb,
    after          jsonb,
    reason         text NOT NULL DEFAULT ''
);
CREATE INDEX ON audit_event (site_id, id);
CREATE INDEX ON audit_event (participant_id, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_event
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- Notifies every server instance, at commit, of an event for a participant's care team and her
-- site's coordinators. The room names match those in internal/realtime.
CREATE FUNCTION notify_care_team(event_name text, target_participant_id uuid, payload jsonb)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('realtime', jsonb_build_object(
        'event', event_name,
        'payload', payload,
        'rooms', ARRAY(
            SELECT 'account:' || account_id FROM care_team_member WHERE participant_id = target_participant_id
            UNION ALL
            SELECT 'coordinators:' || site_id FROM participant WHERE id = target_participant_id
        )
    )::text);
END;
$$;
