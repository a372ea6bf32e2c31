export const createMarkTables = `
-- What was read in the small print of the scan's own photo.
ALTER TABLE scans ADD marks jsonb NOT NULL DEFAULT '[]';

-- Nothing else refers to a close-up's image, so both are removed after a day.
CREATE TABLE close_ups (
  id uuid PRIMARY KEY REFERENCES images ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL,
  marks jsonb NOT NULL DEFAULT '[]'
);
CREATE INDEX close_ups_user_id ON close_ups (user_id);
`;
