import {
  formatCents,
  rowReasons,
  type ImportReason,
  type ImportRow,
} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Amount, Badge, ListRow, Text} from '../../../components';
import {present} from '../../../services/sheets';
import {quantityText} from '../../../utils';

export const statusTones = {
  bad: 'error',
  new: 'success',
  opening: 'accent',
  exists: 'muted',
} as const;

const isRowReason = (reason: ImportReason): reason is keyof typeof rowReasons =>
  reason in rowReasons;

const faultText = (
  {column, value, reason}: ImportRow['faults'][number],
  t: TFunction,
) =>
  t(value ? 'files.import.fault' : 'files.import.blankFault', {
    column: t(`files.import.columns.${column}`),
    value,
    reason: isRowReason(reason)
      ? t(`files.import.rowReasons.${reason}`)
      : t(`reasons.${reason}`),
  });

/** A row of the file as it was understood. */
export function ImportedRow({row}: {row: ImportRow}) {
  const {t} = useTranslation();
  const place = t('files.import.row', {row: row.row});
  const unit = row.unit ? t(`units.${row.unit}`) : '';
  const facts = present(
    row.name && place,
    row.kind && t(`contactKinds.${row.kind}`),
    row.phone,
    unit && `${formatCents(row.priceCents ?? 0)}/${unit}`,
    row.qty && quantityText(row.qty, row.unit, t),
    row.note,
  );
  return (
    <ListRow
      title={row.name ?? place}
      subtitle={facts.join(' · ')}
      right={
        <>
          {row.openingCents !== null && <Amount cents={row.openingCents} />}
          <Badge
            label={t(`files.import.statuses.${row.status}`)}
            tone={statusTones[row.status]}
          />
        </>
      }>
      {row.faults.map((fault, index) => (
        <Text key={index} size="small" tone="error">
          {faultText(fault, t)}
        </Text>
      ))}
    </ListRow>
  );
}
