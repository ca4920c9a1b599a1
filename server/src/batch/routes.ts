import type {Route} from '../http/route';

export const batchRoutes: Route[] = [];
