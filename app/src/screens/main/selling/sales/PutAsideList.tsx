import {useTranslation} from 'react-i18next';
import {Amount, Group, ListRow} from '../../../../components';
import {useDrafts, useLookup} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {totalsOf, type TicketDraft} from './draft/draft';
import {useBuyerName} from './words';

export const useTicketDrafts = () => useDrafts<TicketDraft>('ticket');
type Kept = ReturnType<typeof useTicketDrafts>['drafts'][number];

interface Props {
  onOpen: (draft: TicketDraft) => void;
}

function DraftRow({kept: {value, keptAt}, onOpen}: Props & {kept: Kept}) {
  const {t} = useTranslation();
  const products = useLookup('products');
  const name = useBuyerName(value.customerId);
  const goods = value.lines
    .slice(0, 3)
    .map(line => products.get(line.productId)?.name);
  return (
    <ListRow
      icon="pause-circle-outline"
      title={value.rewrite ? t('sales.rewrite.putAside', {name}) : name}
      subtitle={[useDates().moment(keptAt), ...goods].join(' · ')}
      right={<Amount cents={totalsOf(value).totalCents} />}
      onPress={() => onOpen(value)}
    />
  );
}

export function PutAsideList({drafts, onOpen}: Props & {drafts: Kept[]}) {
  const {t} = useTranslation();
  return (
    <Group title={t('sales.unfinished')}>
      {drafts.map(kept => (
        <DraftRow key={kept.id} kept={kept} onOpen={onOpen} />
      ))}
    </Group>
  );
}
