import type {Route} from '../http/route';

export const truckloadRoutes: Route[] = [];
