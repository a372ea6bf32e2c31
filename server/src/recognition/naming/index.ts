import { loadNameLists } from './names/nameLists';
import { loadWordRanks } from './words/vocabulary';

export { getFrame } from './isOnPoster';
export { namePoster, type Naming } from './namePoster';

/** Loads the word and name lists ahead of a thread's first scan. */
export function warmUpNaming(): void {
  loadNameLists();
  loadWordRanks();
}
