import type {Route} from '../http/route';

export const fundAccountRoutes: Route[] = [];
