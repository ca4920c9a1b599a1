import type {Route} from '../http/route';

export const approvalRoutes: Route[] = [];
