import type {Route} from '../http/route';

export const recordRoutes: Route[] = [];
