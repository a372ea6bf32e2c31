export const addPrintingTitles = `
-- An array of PrintingTitle.
ALTER TABLE works ADD printing_titles jsonb;
`;
