export type SortOrder = 'value' | 'dateAdded' | 'year' | 'title';

export interface Preferences {
  sortOrder: SortOrder;
  posterLayout: 'grid' | 'list';
}

export const DEFAULT_PREFERENCES: Preferences = {
  sortOrder: 'dateAdded',
  posterLayout: 'grid',
};
