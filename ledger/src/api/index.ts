import {accountEndpoints} from './accounts';
import {activityEndpoints} from './activity';
import {batchEndpoints} from './batch';
import {changeEndpoints} from './changes';
import {contactEndpoints} from './contacts';
import {fileEndpoints} from './files';
import {fundAccountEndpoints} from './fundAccounts';
import {handoverEndpoints} from './handover';
import {memberEndpoints} from './members';
import {productEndpoints} from './products';
import {recordEndpoints} from './records';
import {reportEndpoints} from './reports';
import {stallEndpoints} from './stalls';
import {statementEndpoints} from './statements';
import {stockEndpoints} from './stock';
import {truckloadEndpoints} from './truckloads';

export * from './accounts';
export * from './activity';
export * from './batch';
export * from './changes';
export * from './commands';
export * from './contacts';
export * from './endpoint';
export * from './files';
export * from './fundAccounts';
export * from './handover';
export * from './members';
export * from './products';
export * from './records';
export * from './reports';
export * from './stalls';
export * from './statements';
export * from './stock';
export * from './truckloads';
export * as field from './fields';

/** Every call of the API, by name. */
export const endpoints = {
  ...accountEndpoints,
  ...stallEndpoints,
  ...memberEndpoints,
  ...activityEndpoints,
  ...contactEndpoints,
  ...productEndpoints,
  ...fundAccountEndpoints,
  ...handoverEndpoints,
  ...recordEndpoints,
  ...batchEndpoints,
  ...changeEndpoints,
  ...stockEndpoints,
  ...truckloadEndpoints,
  ...statementEndpoints,
  ...reportEndpoints,
  ...fileEndpoints,
};
export type Endpoints = typeof endpoints;
