export { createRecognizer } from './createRecognizer';
export { findWorkIdsWithReferences, getWorkThumbnail } from './references';
