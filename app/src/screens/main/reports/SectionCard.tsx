import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Table} from '../../../components';
import {Chart} from './charts/Chart';
import type {Section} from './report';

const rowsAtOnce = 31;

export function SectionCard({title, chart, columns, rows}: Section) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(rowsAtOnce);
  return (
    <Card title={title}>
      <Chart title={title} figures={chart} />
      <Table columns={columns} rows={rows.slice(0, shown)} />
      {rows.length > shown && (
        <Button
          kind="clear"
          label={t('contacts.account.more', {number: rows.length - shown})}
          onPress={() => setShown(shown + rowsAtOnce)}
        />
      )}
    </Card>
  );
}
