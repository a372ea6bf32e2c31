export const createRecordTables = `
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
CREATE INDEX posters_title_key ON posters (title_key);
`;
