import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Table} from '../../../../components';
import {useOpenRecord} from '../../../../navigation';
import {useDates} from '../../../../utils';
import type {Section} from './sections';

const rowsAtOnce = 60;

export function SectionCard({
  section: {title, columns, rows},
}: {
  section: Section;
}) {
  const {t} = useTranslation();
  const dates = useDates();
  const openRecord = useOpenRecord();
  const [shown, setShown] = useState(rowsAtOnce);
  return (
    <Card title={title}>
      <Table
        columns={columns}
        rows={rows
          .slice(0, shown)
          .map(({day, cells: [name, ...figures], record}, index) => ({
            key: `${index}`,
            cells: [`${dates.date(day)}\n${name}`, ...figures],
            onPress: record && (() => openRecord(record)),
          }))}
      />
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
