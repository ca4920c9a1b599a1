import {Card, Table, type TableRow, useShortList} from '../../../../components';
import {useOpenRecord} from '../../../../navigation';
import {present} from '../../../../services/sheets';
import {useDates} from '../../../../utils';
import type {Section} from './sections';

const firstRows = 60;

export function SectionCard({
  section: {title, columns, rows},
}: {
  section: Section;
}) {
  const dates = useDates();
  const openRecord = useOpenRecord();
  const {shown, more} = useShortList(rows, firstRows);
  const underTheirDays = shown.flatMap(({day, cells, record}, index) =>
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
      {more}
    </Card>
  );
}
