import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Failed, Loading, Screen} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {newId, useNow, useRecord, useRefused} from '../../../../store/hooks';
import {draftOf, rewriteOf} from './draft/copy';
import {emptyDraft, type TicketDraft} from './draft/draft';
import {Editor} from './editor/Editor';
import {useTicketDrafts} from './PutAsideList';
import type {EditorParams} from './screens';

/** Works out the ticket that the editor begins with. */
function Opening({
  customerId,
  draftId,
  correctId,
  rewriteId,
  reason,
  slip,
}: EditorParams) {
  const {t} = useTranslation();
  const now = useNow();
  const {drafts, keep, drop} = useTicketDrafts();
  const refused = useRefused('ticket', correctId);
  const {record, error, refresh} = useRecord('ticket', rewriteId);

  function firstDraft(): TicketDraft | undefined {
    const kept = drafts.find(({id, value}) =>
      rewriteId ? value.rewrite?.ticketId === rewriteId : id === draftId,
    );
    if (refused || kept) {
      return refused ? draftOf(refused.request) : kept?.value;
    }
    // A reload after the rewrite was saved must not offer the same goods again.
    if (!rewriteId || record?.voided) {
      return emptyDraft(newId(), customerId);
    }
    const rewrite = {
      ticketId: rewriteId,
      voidId: newId(),
      reason: reason || t('sales.rewrite.action'),
      isSlip: slip === 'yes',
    };
    return record && rewriteOf(record, rewrite, newId(), now());
  }

  const [first, setFirst] = useState(firstDraft);
  if (!first && record) {
    setFirst(firstDraft());
  }
  return first ? (
    <Editor first={first} keep={keep} drop={drop} />
  ) : (
    <Screen title={t('sales.rewrite.title')}>
      {error ? <Failed error={error} onRetry={refresh} /> : <Loading />}
    </Screen>
  );
}

export default function TicketEditorScreen({
  route: {params},
}: RouteProps<'TicketEditor'>) {
  return <Opening key={JSON.stringify(params)} {...params} />;
}
