CREATE TABLE accounts (
    id         uuid PRIMARY KEY,
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Keyed by a hash, so that an address is stored only once its owner has verified it.
CREATE TABLE sign_in_states (
    email_hash         bytea PRIMARY KEY,
    code_hash          bytea,
    code_expires_at    timestamptz NOT NULL DEFAULT '1970-01-01Z',
    code_failure_count integer NOT NULL DEFAULT 0,
    send_times         timestamptz[],
    failure_times      timestamptz[],
    updated_at         timestamptz NOT NULL
);

CREATE INDEX sign_in_states_updated_at_idx ON sign_in_states (updated_at);

CREATE TABLE backups (
    account_id     uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    etag           text NOT NULL,
    schema_version integer NOT NULL CHECK (schema_version >= 1),
    created_at     timestamptz NOT NULL,
    size_bytes     bigint NOT NULL
);

-- The snapshot's gzip stream, split into rows because the driver holds a whole value in memory.
CREATE TABLE backup_chunks (
    account_id  uuid REFERENCES backups ON DELETE CASCADE,
    chunk_index integer,
    content     bytea NOT NULL,
    PRIMARY KEY (account_id, chunk_index)
);

-- The content is already compressed.
ALTER TABLE backup_chunks ALTER COLUMN content SET STORAGE EXTERNAL;
