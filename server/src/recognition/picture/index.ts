export { isFirmMatch } from './confidence';
export type { PictureMatch } from './detection';
export type { PictureCatalog } from './findPlacements';
export { matchPicture, PictureSearch } from './PictureSearch';
export {
  extractReference,
  type ExtractedReference,
  type Reference,
  type ReferenceLoader,
} from './reference';
export {
  buildPictureIndex,
  INDEXED_BYTE_COUNT,
  type IndexedReference,
  type PictureIndex,
} from './search/pictureIndex';
export { trimBackground } from './trimBackground';
export { listDifferingPoints } from './verification/finePrint';
