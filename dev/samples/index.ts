// Every title, person, studio, venue, seller and sale here is invented, apart
// from the film of posters/ironHorse.ts and its makers.
export { renderWallPhoto } from './photo/renderWallPhoto';
export { SAMPLE_DESIGNS, SAMPLE_POSTERS } from './posters';
export { getSamplePoster, renderSamplePoster } from './renderSamplePoster';
export type { SampleDesign, SamplePoster } from './types';
export { writeSampleFiles } from './writeSampleFiles';
