import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { catalogRoutes } from './catalog';
import { collectionRoutes } from './collections';
import type { Route } from './defineRoute';
import { exportRoutes } from './exports';
import { healthRoutes } from './health';
import { imageRoutes } from './images';
import { posterImportRoutes } from './posterImports';
import { posterRoutes } from './posters';
import { saleRoutes } from './sales';
import { printingCheckRoutes } from './printingCheck';
import { scanRoutes } from './scans';
import { sharingRoutes } from './sharing';
import { shareCardRoutes } from './shareCards';
import { syncRoutes } from './sync';
import { valuationRoutes } from './valuation';
import { wantedPosterRoutes } from './wantedPosters';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...imageRoutes,
  ...scanRoutes,
  ...catalogRoutes,
  ...wantedPosterRoutes,
  ...collectionRoutes,
  ...posterRoutes,
  ...posterImportRoutes,
  ...printingCheckRoutes,
  ...syncRoutes,
  ...valuationRoutes,
  ...saleRoutes,
  ...sharingRoutes,
  ...shareCardRoutes,
  ...exportRoutes,
];
