export {ApprovalsCard} from './ApprovalsCard';
export {ClosedDayNotice} from './ClosedDayNotice';
export {SyncBadge, SyncMark} from './SyncMark';
