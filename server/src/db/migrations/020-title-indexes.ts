// Titles are found by name key or in memory, so these only slowed imports.
export const dropTitleIndexes = `
DROP INDEX works_title_key, works_title_trigrams;
`;
