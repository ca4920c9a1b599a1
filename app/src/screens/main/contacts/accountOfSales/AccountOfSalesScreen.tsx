import type {AccountOfSales} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  Divider,
  Fact,
  Loaded,
  Notice,
  Row,
  Screen,
} from '../../../../components';
import {useLanguage} from '../../../../locales';
import {useNav, type RouteProps} from '../../../../navigation';
import {
  useCall,
  useCan,
  useNow,
  useRead,
  useStall,
  useStallRows,
} from '../../../../store/hooks';
import {useDates} from '../../../../utils';
import {stamp} from '../../sheets/stamp';
import {deviceLines, isUnsent} from '../statement/lines';
import {ShareChips} from '../statement/ShareChips';
import {accountSheet} from './accountSheet';
import {DuesFacts} from './DuesFacts';
import {SectionCard} from './SectionCard';
import {goodsOf, sectionsOf} from './sections';

function Reckoning({
  account: {truckload, consignorName},
}: {
  account: AccountOfSales;
}) {
  const {t} = useTranslation();
  const dates = useDates();
  return (
    <Card title={truckload.label}>
      <Fact label={t('contactKinds.consignor')} value={consignorName} />
      <Fact
        label={t('contacts.account.arrived')}
        value={dates.date(truckload.arrivedAt)}
      />
      <Divider />
      <DuesFacts dues={truckload} />
    </Card>
  );
}

function Account({
  account,
  consignorId,
}: {
  account: AccountOfSales;
  consignorId: string;
}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const can = useCan();
  const call = useCall();
  const language = useLanguage();
  const now = useNow();
  const {name: stallName, timeZone} = useStall();
  const {truckload} = account;
  const subject = {
    kind: 'consignor',
    id: consignorId,
    name: '',
    truckload,
  } as const;
  const hasUnsent = deviceLines(subject, useStallRows(), isUnsent).length > 0;
  const params = {id: truckload.id};
  const makeSheet = async () => {
    const latest = await call('readAccountOfSales', {params});
    const printedAt = stamp(now(), timeZone);
    return accountSheet({stallName, account: latest, hasUnsent, printedAt}, t);
  };
  return (
    <>
      {hasUnsent && (
        <Notice tone="warning" message={t('contacts.account.unsent')} />
      )}
      <Reckoning account={account} />
      <ShareChips
        makeSheet={makeSheet}
        makeSpreadsheet={() =>
          call('exportAccountOfSales', {params, query: {language}})
        }>
        {can('sources.statements') && (
          <Chip
            icon="text-box-outline"
            label={t('contacts.statement.title')}
            onPress={() =>
              navigation.push('ContactStatement', {
                id: consignorId,
                truckloadId: truckload.id,
              })
            }
          />
        )}
      </ShareChips>
      {goodsOf(account, t).map(({id, title, rows}) => (
        <Card key={id} title={title}>
          {rows.map(row => (
            <Fact key={row.label} {...row} />
          ))}
        </Card>
      ))}
      {sectionsOf(account, t).map(section => (
        <SectionCard key={section.title} section={section} />
      ))}
    </>
  );
}

export default function AccountOfSalesScreen({
  route,
  navigation,
}: RouteProps<'AccountOfSales'>) {
  const {t} = useTranslation();
  const truckloadId = route.params.id;
  const {data, error, refresh} = useRead('readAccountOfSales', {
    params: {id: truckloadId},
  });
  const {consignorId: contactId, leftCents = 0} = data?.truckload ?? {};
  const footer = contactId && leftCents !== 0 && (
    <Row>
      <Button
        grow
        kind="outline"
        label={t('contacts.writeOff')}
        onPress={() =>
          navigation.navigate('WriteOffForm', {contactId, truckloadId})
        }
      />
      <Button
        grow
        label={t('contacts.pay')}
        onPress={() =>
          navigation.navigate('PaymentForm', {
            category: 'consignor',
            contactId,
            truckloadId,
          })
        }
      />
    </Row>
  );
  return (
    <Screen title={t('contacts.account.title')} footer={footer}>
      <Loaded data={data} error={error} refresh={refresh}>
        {account =>
          contactId ? (
            <Account account={account} consignorId={contactId} />
          ) : (
            <Notice message={t('contacts.account.ownGoods')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
