import type { SamplePoster } from '../types';
import { catOfLanternStreet } from './catOfLanternStreet';
import { mountTamarelNationalPark } from './mountTamarelNationalPark';
import { saucersOfPlanetVesper } from './saucersOfPlanetVesper';

export const SAMPLE_POSTERS: readonly SamplePoster[] = [
  saucersOfPlanetVesper,
  catOfLanternStreet,
  mountTamarelNationalPark,
];
