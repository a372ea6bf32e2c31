export const createReferenceTables = `
CREATE TABLE reference_images (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  work_id uuid NOT NULL REFERENCES works ON DELETE CASCADE,
  -- Makes an import repeatable. Recognition never reads it.
  file_digest bytea NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  features bytea NOT NULL,
  thumbnail bytea NOT NULL,
  UNIQUE (work_id, file_digest)
);

-- Neither compresses, and a prefix of an uncompressed value is read alone.
ALTER TABLE reference_images
  ALTER features SET STORAGE EXTERNAL,
  ALTER thumbnail SET STORAGE EXTERNAL;
`;
