export {
  ApiError,
  toApiError,
  type Args,
  type Download,
  type Reply,
} from '../../services/backend';
export type {QueuedKind, SaveItem} from '../actions/saving';
export {newId} from '../newId';
export type {RecordFilter} from '../selectors/recordFilter';
export {useEngineHandle} from './engine';
export * from './records';
export * from './saving';
export * from './server';
export * from './session';
export * from './stall';
export * from './unsent';
