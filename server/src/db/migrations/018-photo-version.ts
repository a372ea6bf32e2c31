export const addPhotoVersion = `
-- Counts photo changes, which leave updated_at alone so that they cause no conflict.
ALTER TABLE posters ADD photo_version integer NOT NULL DEFAULT 0;
`;
