import {formatCents, type LocalRecord} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Button, Loading, Notice, ToggleRow} from '../../../../components';
import {useRecords} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {useMayVoid} from '../../records/RecordScreen';

type WriteOff = LocalRecord<'writeOff'>;

interface Props {
  purchase: LocalRecord<'purchase'>;
  chosen: readonly WriteOff[];
  onChange: (chosen: WriteOff[]) => void;
}

function Offer({
  writeOff,
  chosen,
  onChange,
}: Omit<Props, 'purchase'> & {writeOff: WriteOff}) {
  const {t} = useTranslation();
  const others = chosen.filter(({id}) => id !== writeOff.id);
  return (
    <ToggleRow
      flush
      kind="checkbox"
      title={t('purchasing.void.alsoWriteOff', {
        amount: formatCents(writeOff.amountCents),
      })}
      subtitle={`${useDates().moment(writeOff.occurredAt)} · ${writeOff.reason}`}
      disabled={!useMayVoid(writeOff)}
      value={others.length < chosen.length}
      onChange={wanted => onChange(wanted ? [...others, writeOff] : others)}
    />
  );
}

/** A write-off names no purchase, so only the user can tell which ones go with this one. */
export function LaterWriteOffs({purchase, ...choice}: Props) {
  const {t} = useTranslation();
  const {type, contactId, truckloadId, day, seq} = purchase;
  const found = useRecords('writeOff', {
    from: day,
    ...(type === 'consignment' && truckloadId ? {truckloadId} : {contactId}),
  });
  const later = found.items.filter(
    each => each.seq > seq && !each.voided && each.sync !== 'refused',
  );
  return (
    <>
      {later[0] && (
        <Notice tone="warning" message={t('purchasing.void.writeOffs')}>
          {later.map(writeOff => (
            <Offer key={writeOff.id} writeOff={writeOff} {...choice} />
          ))}
        </Notice>
      )}
      {found.hasMore && (
        <Button
          kind="clear"
          label={t('stock.showMore')}
          onPress={found.loadMore}
        />
      )}
      {found.loading && <Loading />}
      {(found.partial || found.error) && (
        <Notice message={t('purchasing.void.writeOffsUnknown')} />
      )}
    </>
  );
}
