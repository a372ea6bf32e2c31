export const createSalesTables = `
CREATE TABLE sale_imports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  file_name text NOT NULL,
  is_sample boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sales (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  import_id integer NOT NULL REFERENCES sale_imports ON DELETE CASCADE,
  is_sample boolean NOT NULL,
  source text NOT NULL,
  source_item_id text NOT NULL,
  -- The title as listed.
  title text NOT NULL,
  -- The normalized name of the work, or null when the listing is unclear.
  title_key text,
  work_id uuid REFERENCES works ON DELETE SET NULL,
  kind text,
  year integer,
  -- Null for a free-text listing that gives no sign of its printing.
  edition_key text,
  size_key text,
  credits text[] NOT NULL DEFAULT '{}',
  is_lot boolean NOT NULL DEFAULT false,
  is_signed boolean NOT NULL DEFAULT false,
  -- Includes the buyer's premium.
  sold_price_cents bigint NOT NULL CHECK (sold_price_cents >= 0),
  currency text NOT NULL,
  country text NOT NULL,
  sold_at date NOT NULL,
  condition_text text,
  grade text,
  url text,
  -- What the file stated beside the title, kept for relinking after a catalog
  -- import.
  stated_facts jsonb NOT NULL DEFAULT '{}'
);
CREATE UNIQUE INDEX sales_identity
  ON sales (source_item_id, sold_at, lower(source));
CREATE INDEX sales_title_key ON sales (title_key, sold_at);
CREATE INDEX sales_import_id ON sales (import_id);
`;
