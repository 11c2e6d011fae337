CREATE TABLE call (
    id                uuid PRIMARY KEY,
    participant_id    uuid NOT NULL REFERENCES participant,
    direction         text NOT NULL CHECK (direction IN ('to_patient', 'to_team')),
    -- The staff member who called or answered. NULL for a participant's call that nobody answered.
    staff_id          uuid REFERENCES account,
    mode              text NOT NULL CHECK (mode IN ('voice', 'video')),
    status            text NOT NULL CHECK (status IN ('ringing', 'active', 'ended', 'missed')),
    miss_reason       text CHECK (miss_reason IN ('no_answer', 'declined', 'cancelled', 'failed')),
    -- Both are empty if Daily created no room.
    room_name         text NOT NULL DEFAULT '',
    room_url          text NOT NULL DEFAULT '',
    created_at        timestamptz NOT NULL,
    -- When a device of the called side reported that it was ringing.
    ring_delivered_at timestamptz,
    started_at        timestamptz,
    ended_at          timestamptz,
    -- Set on a missed call once the two sides have spoken, or the called side has cleared it.
    resolved_at       timestamptz,
    resolved_by       uuid REFERENCES account,
    CHECK ((status = 'missed') = (miss_reason IS NOT NULL))
);
CREATE INDEX ON call (participant_id, created_at);
CREATE UNIQUE INDEX call_one_open_per_participant ON call (participant_id) WHERE status IN ('ringing', 'active');
CREATE INDEX call_unresolved ON call (participant_id, direction) WHERE status = 'missed' AND resolved_at IS NULL;

-- The participants' calls that the care team missed and has not returned.
CREATE VIEW unreturned_call AS
SELECT id, participant_id, created_at FROM call
WHERE status = 'missed' AND resolved_at IS NULL AND direction = 'to_team';

CREATE VIEW call_detail AS
SELECT call.*, participant.participant_code, participant.name AS participant_name,
       participant.phone AS participant_phone, participant.account_id AS patient_account_id,
       staff.name AS staff_name, resolver.name AS resolved_by_name
FROM call
JOIN participant ON participant.id = call.participant_id
LEFT JOIN account staff ON staff.id = call.staff_id
LEFT JOIN account resolver ON resolver.id = call.resolved_by;

CREATE TABLE passkey (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id    uuid NOT NULL REFERENCES account,
    credential_id bytea NOT NULL UNIQUE,
    -- go-webauthn's whole credential record, including the backup flags that sign-in checks.
    credential    jsonb NOT NULL,
    name          text NOT NULL,
    created_at    timestamptz NOT NULL,
    last_used_at  timestamptz
);
CREATE INDEX ON passkey (account_id);

CREATE TABLE passkey_challenge (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The account that is registering a passkey. NULL for a sign-in.
    account_id   uuid REFERENCES account,
    session_data jsonb NOT NULL,
    expires_at   timestamptz NOT NULL
);
