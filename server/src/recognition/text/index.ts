export { getCertainty } from './certainty';
export {
  createEvidenceFinder,
  type EvidenceFinder,
} from './lookup/textEvidence';
export {
  buildTextIndex,
  findWorkById,
  type TextIndex,
} from './lookup/textIndex';
export { isTextMirrored } from './mirroredText';
export { loadOcrModels, type OcrModels } from './ocr/models';
export { getPrintingHints } from './printingHints';
export { rankWorks, type RankedMatch } from './rankWorks';
export { readBorder } from './readBorder';
export { readPoster, type PosterReading } from './readPoster';
export type { TextLine } from './types';
