-- Keeps each request's id, so that a retry after a dismissal does not reopen it.
CREATE TABLE withdrawal_request (
    id             uuid PRIMARY KEY,
    participant_id uuid NOT NULL REFERENCES participant,
    note           text NOT NULL,
    recorded_at    timestamptz NOT NULL,
    received_at    timestamptz NOT NULL
);

-- True for a clinician who was added in bulk to cover for a colleague.
ALTER TABLE care_team_member ADD COLUMN is_cover boolean NOT NULL DEFAULT false;
