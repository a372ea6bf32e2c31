export const createRecordTables = `
-- A null user_id marks an image whose files the clean-up job must remove.
CREATE TABLE images (
  key uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX images_user_id ON images (user_id);

CREATE TABLE collections (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  theme text,
  is_unsorted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, name_key)
);

CREATE TABLE scans (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  image_key uuid NOT NULL,
  display_image_key uuid NOT NULL,
  status text NOT NULL,
  error_code text,
  retry_count integer NOT NULL DEFAULT 0,
  -- The queue job of the current attempt. Only it may finish the scan.
  job_id uuid NOT NULL,
  candidates jsonb NOT NULL DEFAULT '[]',
  chosen_index integer,
  -- As matched or typed, so that switching printings loses nothing.
  base_identity jsonb,
  -- base_identity with the printing of printing_id applied.
  identity jsonb,
  work_id uuid REFERENCES works ON DELETE SET NULL,
  prefill jsonb,
  photo_problem text,
  printing_id text,
  is_printing_confirmed boolean NOT NULL DEFAULT false,
  condition_grade text NOT NULL,
  grade_source text NOT NULL,
  condition_findings jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL
);
CREATE INDEX scans_user_id ON scans (user_id, status);
CREATE INDEX scans_identifying ON scans (id) WHERE status = 'identifying';

CREATE TABLE posters (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection_id uuid NOT NULL REFERENCES collections,
  scan_id uuid UNIQUE,
  image_key uuid NOT NULL,
  display_image_key uuid NOT NULL,
  work_id uuid REFERENCES works ON DELETE SET NULL,
  title text NOT NULL,
  title_key text NOT NULL,
  kind text NOT NULL,
  year integer,
  edition text,
  size_label text,
  credits text[] NOT NULL DEFAULT '{}',
  rarity text NOT NULL,
  is_rarity_estimated boolean NOT NULL,
  condition_grade text NOT NULL,
  purchase_price_cents bigint,
  purchase_date date,
  seller text,
  tags text[] NOT NULL DEFAULT '{}',
  notes text NOT NULL DEFAULT '',
  -- The last user-requested refresh, for the plan's limit.
  refreshed_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX posters_user_id ON posters (user_id, id);
CREATE INDEX posters_title_key ON posters (title_key, id);
CREATE INDEX posters_collection_id ON posters (collection_id);

-- Lets a phone repeat an edit whose reply was lost.
CREATE TABLE applied_edits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  record_id uuid NOT NULL,
  -- For a poster, the updated_at that the edit produced.
  applied_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, record_id, edit_id)
);
`;
