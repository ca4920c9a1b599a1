import {formatCents, type ImportList} from '@steelyard/ledger';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Chips, Fact, FilterBar, List, Notice} from '../../../components';
import {keysOf} from '../../../utils';
import {ImportedRow, statusTones} from './ImportedRow';
import {rowsToAdd, type ReadFile} from './useImport';

/** What a file would add, or has added. Bad rows show first. */
export function ImportRows({
  list,
  file: {name, result, imported},
}: {
  list: ImportList;
  file: ReadFile;
}) {
  const {t} = useTranslation();
  const {counts, ignoredColumns} = result;
  const statuses = keysOf(statusTones).filter(status => counts[status] > 0);
  const [chosen, setChosen] = useState<string>();
  const shown = statuses.find(status => status === chosen) ?? statuses[0];
  const rows = useMemo(
    () => result.rows.filter(({status}) => status === shown),
    [result, shown],
  );
  const count = rowsToAdd(result);

  const header = (
    <>
      {imported && (
        <Notice tone="success" message={t('files.import.done', {count})} />
      )}
      <Card title={name}>
        <Fact
          label={t(imported ? 'files.import.added' : 'files.import.toAdd')}
          value={`${count}`}
        />
        <Fact
          strong
          label={t(`files.import.openings.${list}`)}
          value={formatCents(result.openingCents)}
        />
      </Card>
      {!imported && count === 0 && (
        <Notice message={t('files.import.nothingNew')} />
      )}
      {counts.bad > 0 && (
        <Notice
          tone="warning"
          message={t('files.import.skipped', {count: counts.bad})}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('files.import.ignored', {
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
      <FilterBar>
        <Chips
          label={t('files.import.rows')}
          options={statuses.map(value => ({
            value,
            label: `${t(`files.import.statuses.${value}`)} ${counts[value]}`,
          }))}
          value={shown}
          onChange={setChosen}
        />
      </FilterBar>
    </>
  );

  return (
    <List
      items={rows}
      keyOf={({row}) => `${row}`}
      renderItem={row => <ImportedRow row={row} />}
      header={header}
      empty={null}
    />
  );
}
