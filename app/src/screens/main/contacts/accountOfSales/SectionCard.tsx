import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Table, type TableRow} from '../../../../components';
import {useOpenRecord} from '../../../../navigation';
import {present} from '../../../../services/sheets';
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
  const underTheirDays = rows
    .slice(0, shown)
    .flatMap(({day, cells, record}, index) =>
      present<TableRow>(
        day !== rows[index - 1]?.day && {
          key: day,
          cells: [dates.day(day)],
          strong: true,
        },
        {key: `${index}`, cells, onPress: record && (() => openRecord(record))},
      ),
    );
  return (
    <Card title={title}>
      <Table columns={columns} rows={underTheirDays} />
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
