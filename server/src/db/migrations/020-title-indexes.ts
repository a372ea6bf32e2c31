// Titles are found by name key or in memory. These slowed every import, and the
// one query that used them, for a command's "did you mean", can scan the table.
export const dropTitleIndexes = `
DROP INDEX works_title_key, works_title_trigrams;
`;
