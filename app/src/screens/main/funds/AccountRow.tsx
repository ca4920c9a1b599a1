import type {FundAccount, Local} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Amount, Badge, ListRow} from '../../../components';
import {useNav, useOpenedId} from '../../../navigation';
import {SyncMark} from '../sync';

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
              <Amount cents={balanceCents} />
              {balanceCents < 0 && (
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
