import {
  commissionToPost,
  formatCents,
  truckloadDues,
  type Truckload,
} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice, ToggleRow} from '../../../components';
import {useLookup} from '../../../store/hooks';
import {ClosedDayNotice} from '../sync';

interface Props {
  commissionBps: number;
  truckloads: readonly Truckload[];
  chosenIds: readonly string[];
  onChange: (ids: string[]) => void;
}

/** Offers the stall's new rate for each open truckload, and shows what it would do to its commission. */
export function CommissionOffer({
  commissionBps,
  truckloads,
  chosenIds,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const contacts = useLookup('contacts');
  return (
    <>
      <Notice message={t('me.settings.offer')} />
      <View>
        {truckloads.map(({id, label, consignorId, ...rest}) => {
          const dues = truckloadDues.parse(rest);
          const moreCents = commissionToPost({
            ...dues,
            consignorId,
            commissionBps,
          });
          return (
            <ToggleRow
              key={id}
              flush
              kind="checkbox"
              title={`${contacts.get(consignorId ?? '')?.name ?? ''} · ${label}`}
              subtitle={t('me.settings.outcome', {
                before: formatCents(dues.commissionCents),
                after: formatCents(dues.commissionCents + moreCents),
              })}
              value={chosenIds.includes(id)}
              onChange={on =>
                onChange(
                  on
                    ? [...chosenIds, id]
                    : chosenIds.filter(other => other !== id),
                )
              }
            />
          );
        })}
      </View>
      <ClosedDayNotice />
    </>
  );
}
