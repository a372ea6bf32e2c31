// Every title, person, studio, venue, seller and sale here is invented.
export { renderWallPhoto } from './photo/renderWallPhoto';
export { SAMPLE_POSTERS } from './posters';
export { getSamplePoster, renderSamplePoster } from './renderSamplePoster';
export type { SamplePoster } from './types';
export { writeSampleFiles } from './writeSampleFiles';
