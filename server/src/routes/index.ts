import type { Route } from './defineRoute';

export const routes: Route[] = [];
