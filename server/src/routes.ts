import {activityRoutes} from './activity/routes';
import {approvalRoutes} from './approvals/routes';
import {authRoutes} from './auth/routes';
import {batchRoutes} from './batch/routes';
import {changeRoutes} from './changes/routes';
import {contactRoutes} from './contacts/routes';
import {fileRoutes} from './files/routes';
import {fundAccountRoutes} from './fundAccounts/routes';
import {handoverRoutes} from './handover/routes';
import {memberRoutes} from './members/routes';
import {productRoutes} from './products/routes';
import {recordRoutes} from './records/routes';
import {reportRoutes} from './reports/routes';
import {stallRoutes} from './stalls/routes';
import {statementRoutes} from './statements/routes';
import {stockRoutes} from './stock/routes';
import {truckloadRoutes} from './truckloads/routes';
import type {Route} from './http/route';

// Matched in this order: the busiest first, and /settlements/preview before /settlements/:id.
export const routes: Route[] = [
  ...batchRoutes,
  ...changeRoutes,
  ...handoverRoutes,
  ...recordRoutes,
  ...authRoutes,
  ...stallRoutes,
  ...memberRoutes,
  ...activityRoutes,
  ...approvalRoutes,
  ...contactRoutes,
  ...productRoutes,
  ...fundAccountRoutes,
  ...stockRoutes,
  ...truckloadRoutes,
  ...statementRoutes,
  ...reportRoutes,
  ...fileRoutes,
];
