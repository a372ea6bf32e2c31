export const addPhotosAndOwner = `
-- image_key and display_image_key are the cover's.
ALTER TABLE posters
  ADD cover_label text NOT NULL DEFAULT 'front',
  -- An array of PosterPhoto.
  ADD other_photos jsonb NOT NULL DEFAULT '[]';

-- Printed on the insurance report.
ALTER TABLE users ADD owner_name text, ADD owner_address text;
`;
