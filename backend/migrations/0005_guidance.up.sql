-- An image or video that a site may use. The id is a hash of the content, and names its blob.
CREATE TABLE guidance_media (
    site_id      uuid NOT NULL REFERENCES site,
    id           text NOT NULL,
    content_type text NOT NULL CHECK (content_type IN ('image/png', 'image/jpeg', 'video/mp4')),
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (site_id, id)
);

CREATE TABLE guidance_item (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    site_id        uuid NOT NULL REFERENCES site,
    -- Set for the items of the starter library, which is model-written.
    starter_key    text,
    -- Orders the items of one symptom.
    position       integer NOT NULL,
    status         text NOT NULL CHECK (status IN ('draft', 'published', 'retired')),
    latest_version integer NOT NULL,
    UNIQUE (site_id, starter_key)
);

CREATE TABLE guidance_version (
    guidance_id uuid NOT NULL REFERENCES guidance_item,
    version     integer NOT NULL,
    content     jsonb NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (guidance_id, version)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON guidance_version
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- The period in which patients were given a version. A past day's missions are matched against it.
CREATE TABLE guidance_publication (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    guidance_id uuid NOT NULL,
    version     integer NOT NULL,
    started_at  timestamptz NOT NULL,
    ended_at    timestamptz,
    FOREIGN KEY (guidance_id, version) REFERENCES guidance_version
);
CREATE INDEX ON guidance_publication (guidance_id, version);
CREATE UNIQUE INDEX one_current_publication ON guidance_publication (guidance_id) WHERE ended_at IS NULL;

CREATE TABLE guidance_approval (
    guidance_id   uuid NOT NULL,
    version       integer NOT NULL,
    approver_name text NOT NULL,
    approved_on   date NOT NULL,
    PRIMARY KEY (guidance_id, version),
    FOREIGN KEY (guidance_id, version) REFERENCES guidance_version
);

-- Assigned missions are derived from the entry, so only completions are stored.
CREATE TABLE mission_completion (
    participant_id   uuid NOT NULL REFERENCES participant,
    date             date NOT NULL,
    guidance_id      uuid NOT NULL,
    guidance_version integer NOT NULL,
    done_at          timestamptz NOT NULL,
    received_at      timestamptz NOT NULL,
    PRIMARY KEY (participant_id, date, guidance_id),
    FOREIGN KEY (guidance_id, guidance_version) REFERENCES guidance_version
);
