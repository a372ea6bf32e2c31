export const createReferenceTables = `
CREATE TABLE reference_images (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  -- Makes an import repeatable. Recognition never reads it.
  file_digest bytea NOT NULL,
  features bytea NOT NULL,
  thumbnail bytea NOT NULL,
  UNIQUE (work_id, file_digest)
);
`;
