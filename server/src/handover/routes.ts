import type {Route} from '../http/route';

export const handoverRoutes: Route[] = [];
