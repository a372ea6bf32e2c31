export const createOwnSalesTable = `
-- A sale that a user added. Apart from sales, so that no import, command or
-- model fit can see it.
CREATE TABLE own_sales (
  id uuid PRIMARY KEY,
  -- From the sequence of sales.id, because a price history orders both by id.
  sale_id bigint NOT NULL UNIQUE DEFAULT nextval('sales_id_seq'),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The scan or poster that it was added to. The sale outlives that record.
  record_id uuid NOT NULL,
  work_id uuid NOT NULL,
  printing_id uuid NOT NULL,
  is_signed boolean NOT NULL,
  source text NOT NULL,
  sold_price_cents bigint NOT NULL CHECK (sold_price_cents > 0),
  sold_at date NOT NULL,
  grade text,
  url text,
  created_at timestamptz NOT NULL,
  -- Deferred, because deleting a user also cascades to their private printings.
  FOREIGN KEY (work_id, printing_id) REFERENCES printings (work_id, id)
    DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX own_sales_user_id ON own_sales (user_id, work_id);
CREATE INDEX own_sales_work_id ON own_sales (work_id, printing_id);

ALTER TABLE value_estimates ADD own_comp_count integer NOT NULL DEFAULT 0;

DELETE FROM price_model_fits;
`;
