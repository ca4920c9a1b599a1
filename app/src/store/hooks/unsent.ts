import {
  selectApprovalPreviews,
  selectQueued,
  selectWaitingApprovals,
} from '../selectors/unsent';
import {selectRows} from '../selectors/rows';
import {useStored} from './engine';

export type {ApprovalPreview, Queued} from '../selectors/unsent';

export const useStallRows = () => useStored(selectRows);
export const useQueued = () => useStored(selectQueued);
export const useWaitingApprovals = () => useStored(selectWaitingApprovals);
export const useApprovalPreviews = () => useStored(selectApprovalPreviews);
