import type {Route} from '../http/route';

export const fileRoutes: Route[] = [];
