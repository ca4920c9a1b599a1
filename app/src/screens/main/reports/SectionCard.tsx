import {Card, Table, useShortList} from '../../../components';
import {Chart} from './charts/Chart';
import type {Section} from './report';

const firstRows = 31;

export function SectionCard({title, chart, columns, rows}: Section) {
  const {shown, more} = useShortList(rows, firstRows);
  return (
    <Card title={title}>
      <Chart title={title} figures={chart} />
      <Table columns={columns} rows={shown} />
      {more}
    </Card>
  );
}
