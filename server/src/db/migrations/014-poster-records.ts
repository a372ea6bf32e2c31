export const addPosterRecordColumns = `
ALTER TABLE posters
  ALTER image_key DROP NOT NULL,
  ALTER display_image_key DROP NOT NULL,
  ADD location text,
  ADD own_value_cents bigint,
  ADD own_value_source text,
  ADD own_value_date date,
  ADD sold_price_cents bigint,
  ADD sold_date date;
`;
