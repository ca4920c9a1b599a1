import {formatCents} from '@steelyard/ledger';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Empty,
  Fact,
  List,
  Notice,
  RangeFilter,
  Screen,
  type ScreenProps,
} from '../../../../components';
import type {DayRange} from '../../../../utils';
import {LineRow} from './LineRow';
import {ShareChips} from './ShareChips';
import type {Subject} from './subject';
import {useLines} from './useLines';
import {mostSheetLines, useSharing} from './useSharing';

interface Props {
  subject: Subject;
  /** The days shown at first: all, unless given. */
  firstRange?: DayRange;
  /** Cards above the lines. */
  children?: ReactNode;
}

function StatementLines({
  subject: {kind, id, name, truckload},
  firstRange = {},
  children,
}: Props) {
  const {t} = useTranslation();
  const subject = useMemo(
    () => ({kind, id, name, truckload}),
    [kind, id, name, truckload],
  );
  const [range, setRange] = useState(firstRange);
  const {lines, unsent, partial, balances, paging} = useLines(subject, range);
  const {tooLong, ...sharing} = useSharing(subject, range, unsent);

  const header = (
    <>
      {children}
      <ShareChips {...sharing}>
        <RangeFilter allowAll value={range} onChange={setRange} />
      </ShareChips>
      {tooLong && (
        <Notice
          tone="warning"
          message={t('contacts.statement.tooLong', {most: mostSheetLines})}
        />
      )}
      {partial && (
        <Notice tone="warning" message={t('contacts.statement.offline')} />
      )}
      {balances && (
        <Card>
          <Fact
            label={t('contacts.statement.opening')}
            value={formatCents(balances.openingCents)}
          />
          <Fact
            strong
            label={t(
              unsent.length > 0
                ? 'contacts.statement.closingSent'
                : 'contacts.statement.closing',
            )}
            value={formatCents(balances.closingCents)}
          />
        </Card>
      )}
    </>
  );

  return (
    <List
      items={lines}
      paging={paging}
      keyOf={line => line.id}
      renderItem={line => <LineRow line={line} subject={subject} />}
      header={header}
      empty={
        !partial && (
          <Empty
            icon="text-box-outline"
            title={t('contacts.statement.empty')}
            message={t('contacts.statement.emptyHint')}
          />
        )
      }
    />
  );
}

/** The page of a contact's or a fund account's statement. */
export const Statement = ({
  actions,
  footer,
  ...lines
}: Props & Pick<ScreenProps, 'actions' | 'footer'>) => (
  <Screen
    title={lines.subject.name}
    scroll={false}
    actions={actions}
    footer={footer}>
    <StatementLines {...lines} />
  </Screen>
);
