import type { SampleDesign, SamplePoster } from '../types';
import { alpenrodeSkiChampionships } from './alpenrodeSkiChampionships';
import { catOfLanternStreet } from './catOfLanternStreet';
import { chromeMeridian } from './chromeMeridian';
import { copperHeronSociety } from './copperHeronSociety';
import { corvaneLineToTheAmericas } from './corvaneLineToTheAmericas';
import { dunleavyVsOkoro } from './dunleavyVsOkoro';
import { grandPrixDeValmorne } from './grandPrixDeValmorne';
import { greatZandolini } from './greatZandolini';
import { ironHorse } from './ironHorse';
import { itRoseFromFathomNine } from './itRoseFromFathomNine';
import { jardinsDePapier } from './jardinsDePapier';
import { juniperAndTheSkyWhale } from './juniperAndTheSkyWhale';
import { keepBeesForBetterOrchards } from './keepBeesForBetterOrchards';
import { kinetikUndRaster } from './kinetikUndRaster';
import { landlordProblem } from './landlordProblem';
import { marmaladeTelescope } from './marmaladeTelescope';
import { marrowgateCipher } from './marrowgateCipher';
import { mountTamarelNationalPark } from './mountTamarelNationalPark';
import { nobodySleepsAtHarrowEnd } from './nobodySleepsAtHarrowEnd';
import { odellVarnumQuintet } from './odellVarnumQuintet';
import { paleAntenna } from './paleAntenna';
import { penthouseFolliesOf1934 } from './penthouseFolliesOf1934';
import { rainOnCallowayPier } from './rainOnCallowayPier';
import { saucersOfPlanetVesper } from './saucersOfPlanetVesper';
import { sixGravesToSolano } from './sixGravesToSolano';
import { thistledownFolkFestival } from './thistledownFolkFestival';
import { werkformAusstellung } from './werkformAusstellung';

export const SAMPLE_POSTERS: readonly SamplePoster[] = [
  saucersOfPlanetVesper,
  catOfLanternStreet,
  mountTamarelNationalPark,
  rainOnCallowayPier,
  marrowgateCipher,
  penthouseFolliesOf1934,
  chromeMeridian,
  sixGravesToSolano,
  itRoseFromFathomNine,
  nobodySleepsAtHarrowEnd,
  juniperAndTheSkyWhale,
  marmaladeTelescope,
  odellVarnumQuintet,
  landlordProblem,
  thistledownFolkFestival,
  paleAntenna,
  dunleavyVsOkoro,
  grandPrixDeValmorne,
  alpenrodeSkiChampionships,
  werkformAusstellung,
  kinetikUndRaster,
  jardinsDePapier,
  corvaneLineToTheAmericas,
  greatZandolini,
];

/** Every design that the preview offers. The first three have no invented sales. */
export const SAMPLE_DESIGNS: readonly SampleDesign[] = [
  ironHorse,
  copperHeronSociety,
  keepBeesForBetterOrchards,
  ...SAMPLE_POSTERS,
];
