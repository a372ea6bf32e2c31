export const createAccountTables = `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_subject text NOT NULL UNIQUE,
  email text NOT NULL,
  -- Counts the scans of scan_month only.
  scans_this_month integer NOT NULL DEFAULT 0,
  scan_month text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

-- One row per store purchase or operator grant.
CREATE TABLE entitlements (
  purchase_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  status text NOT NULL,
  expires_at timestamptz
);
CREATE INDEX entitlements_user_id ON entitlements (user_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`;
