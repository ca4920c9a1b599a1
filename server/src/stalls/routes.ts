import type {Route} from '../http/route';

export const stallRoutes: Route[] = [];
