import {canAddContact, type ContactKind} from '@steelyard/ledger';
import {useStall} from '../../../store/hooks';

export function useCanAddContact(): (kind: ContactKind) => boolean {
  const stall = useStall();
  return kind => canAddContact(stall.roles, kind, stall);
}
