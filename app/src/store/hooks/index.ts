export {
  ApiError,
  toApiError,
  type Args,
  type CallName,
  type Download,
  type FailureCode,
  type Reply,
} from '../../services/backend';
export type {QueuedKind, SaveItem} from '../actions/saving';
export {newId} from '../newId';
export type {RecordFilter} from '../selectors/recordFilter';
export type {Lookups} from '../selectors/rows';
export type {Phase} from '../selectors/session';
export type {Preferences} from '../state/preferences';
export type {Draft} from '../state/stalls';
export {useEngineHandle} from './engine';
export * from './records';
export * from './saving';
export * from './server';
export * from './session';
export * from './stall';
export * from './unsent';
