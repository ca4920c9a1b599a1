import type {FundAccount, Local} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Badge, ListRow} from '../../../components';
import {useNav, useOpenedId} from '../../../navigation';
import {SyncMark} from '../sync';
import {isOverdrawn} from './accounts';

const icons = {
  cash: 'cash',
  bank: 'bank-outline',
  wallet: 'cellphone',
  owner: 'account-tie-outline',
} as const;

export function AccountRow({account}: {account: Local<FundAccount>}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const openedId = useOpenedId();
  const {id, name, kind, balanceCents} = account;
  const overdrawn = isOverdrawn(account, balanceCents ?? 0);
  const kindName = t(`accountKinds.${kind}`);
  const named = {
    icon: icons[kind],
    title: name,
    subtitle: kindName === name ? null : kindName,
  };
  return (
    <SyncMark sync={account.sync}>
      {balanceCents === undefined ? (
        <ListRow {...named} value={t('funds.hidden')} />
      ) : (
        <ListRow
          {...named}
          chevron
          selected={id === openedId}
          onPress={() => navigation.navigate('AccountStatement', {id})}
          right={
            <>
              <Amount
                cents={balanceCents}
                tone={overdrawn ? 'error' : 'text'}
              />
              {overdrawn && (
                <Badge
                  tone="error"
                  icon="alert-outline"
                  label={t('funds.negative')}
                />
              )}
            </>
          }
        />
      )}
    </SyncMark>
  );
}
