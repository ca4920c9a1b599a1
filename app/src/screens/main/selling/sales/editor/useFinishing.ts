import type {TicketRequest} from '@steelyard/ledger';
import {useEffect, useRef, useState, type Dispatch} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm, useDiscardGuard, useToast} from '../../../../../components';
import {useNav} from '../../../../../navigation';
import {ApiError} from '../../../../../services/backend';
import {
  newId,
  useRecord,
  useRefused,
  useSave,
} from '../../../../../store/hooks';
import {useMayVoid} from '../../../records/RecordScreen';
import {checkDraft} from '../draft/check';
import {emptyDraft, isUntouched, type TicketDraft} from '../draft/draft';
import type {Edit, JustSaved} from '../draft/editing';
import {useDifference} from './useDifference';

export interface Keeping {
  first: TicketDraft;
  keep: (id: string, draft: TicketDraft) => Promise<void>;
  drop: (id: string) => Promise<void>;
}

const isBegun = (draft: TicketDraft) => !draft.lines.every(isUntouched);

/** Stores the ticket as it is typed, so that neither Back nor a flat battery loses it. Gives whether that works. */
function useKept(draft: TicketDraft, {first, keep, drop}: Keeping): boolean {
  const last = useRef(first);
  const [unkeptId, setUnkeptId] = useState<string>();
  useEffect(() => {
    const before = last.current;
    last.current = draft;
    const failed = () => setUnkeptId(draft.id);
    if (draft !== before && isBegun(draft)) {
      keep(draft.id, draft).catch(failed);
    } else if (draft !== before && draft.id === before.id && isBegun(before)) {
      drop(draft.id).catch(failed);
    }
  }, [draft, keep, drop]);
  return unkeptId !== draft.id;
}

function usePosting({rewrite}: TicketDraft) {
  const {save, saveTogether} = useSave();
  const {record: old, error} = useRecord('ticket', rewrite?.ticketId);
  const mayVoid = useMayVoid(old);
  return (request: TicketRequest) => {
    if (!rewrite || old?.voided) {
      return save('ticket', request);
    }
    if (!old || !mayVoid) {
      throw error ?? new ApiError(old ? 'forbidden' : 'offline');
    }
    const {voidId: id, reason, isSlip} = rewrite;
    const occurredAt = isSlip ? old.occurredAt : null;
    return saveTogether([
      {voids: old, request: {id, reason, occurredAt}},
      {kind: 'ticket', request},
    ]);
  };
}

/** The three ends of a ticket: it is saved, put aside or thrown away. */
export function useFinishing(
  draft: TicketDraft,
  edit: Dispatch<Edit>,
  keeping: Keeping,
) {
  const {t} = useTranslation();
  const navigation = useNav();
  const confirm = useConfirm();
  const toast = useToast();
  const post = usePosting(draft);
  const {difference, beforeSave} = useDifference(draft);
  const refusal = useRefused('ticket', draft.id)?.error;
  // A refused ticket lives in the queue, so its correction is kept nowhere until Save.
  const kept = useKept(draft, keeping) && !refusal;
  useDiscardGuard(!kept && draft !== keeping.first);

  const beginNext = (saved?: JustSaved) =>
    edit({type: 'begin', draft: emptyDraft(newId()), saved});

  async function save() {
    const checked = checkDraft(draft);
    if ('fault' in checked) {
      return edit({type: 'refuse', fault: checked.fault});
    }
    await post(checked.request);
    beginNext({
      id: draft.id,
      difference,
      occurredAt: draft.rewrite || refusal ? null : draft.occurredAt,
    });
  }

  async function putAside() {
    if (!isBegun(draft)) {
      return toast(t('sales.noLines'));
    }
    await keeping.keep(draft.id, draft);
    beginNext();
  }

  async function discard() {
    const sure =
      !isBegun(draft) ||
      (await confirm({
        title: t('sales.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        danger: true,
      }));
    if (sure) {
      await keeping.drop(draft.id);
      return draft.rewrite ? navigation.goBack() : beginNext();
    }
  }

  // A second tap is the same record, so nothing needs to be drawn as busy meanwhile.
  const [failure, setFailure] = useState<{of: TicketDraft; error: unknown}>();
  const run = (end: () => Promise<unknown>) =>
    end().catch(error => setFailure({of: draft, error}));
  return {
    error: failure?.of === draft ? failure.error : refusal,
    difference,
    beforeSave,
    correcting: refusal !== undefined,
    save: () => run(save),
    putAside: () => run(putAside),
    discard: () => run(discard),
  };
}
