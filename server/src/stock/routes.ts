import type {Route} from '../http/route';

export const stockRoutes: Route[] = [];
