export { createRecognizer } from './createRecognizer';
export { findWorkIdsWithReferences, getWorkThumbnail } from './references';
export {
  storeReferenceImages,
  type ReferenceFile,
  type ReferenceResult,
} from './storeReferenceImages';
