import type {Route} from '../http/route';

export const productRoutes: Route[] = [];
