export type { PictureMatch } from './confidence';
export type { PictureCatalog } from './findPlacements';
export { isFirmMatch, matchPicture } from './matchPicture';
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
