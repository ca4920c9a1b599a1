import {formatCents, limits} from '@steelyard/ledger';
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
import {useLanguage} from '../../../../locales';
import {useCall, useNow, useStall} from '../../../../store/hooks';
import type {DayRange} from '../../../../utils';
import {stamp} from '../../sheets/stamp';
import {LineRow} from './LineRow';
import {isUnsent} from './lines';
import {ShareChips} from './ShareChips';
import {statementSheet} from './statementSheet';
import {callsOf, type Subject} from './subject';
import {useLines} from './useLines';

interface Props {
  subject: Subject;
  /** Cards above the lines. */
  children?: ReactNode;
}

function StatementLines({
  subject: {kind, id, name, truckload},
  children,
}: Props) {
  const {t} = useTranslation();
  const call = useCall();
  const stall = useStall();
  const now = useNow();
  const language = useLanguage();
  const subject = useMemo(
    () => ({kind, id, name, truckload}),
    [kind, id, name, truckload],
  );
  const [range, setRange] = useState<DayRange>({});
  const [tooLong, setTooLong] = useState<DayRange>();
  const {lines, partial, balances, paging} = useLines(subject, range);
  const {read, save, params, query} = callsOf(subject, range);

  const makeSheet = async () => {
    const page = await call(read, {
      params,
      query: {...query, limit: limits.pageItems},
    });
    if (page.next) {
      setTooLong(range);
      return undefined;
    }
    const printedAt = stamp(now(), stall.timeZone);
    const hasUnsent = lines.some(isUnsent);
    return statementSheet(
      {stallName: stall.name, subject, range, page, printedAt, hasUnsent},
      t,
    );
  };

  const header = (
    <>
      {children}
      <ShareChips
        makeSheet={makeSheet}
        makeSpreadsheet={() =>
          call(save, {params, query: {...query, language}})
        }>
        <RangeFilter allowAll value={range} onChange={setRange} />
      </ShareChips>
      {tooLong === range && (
        <Notice
          tone="warning"
          message={t('contacts.statement.tooLong', {most: limits.pageItems})}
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
            label={t('contacts.statement.closing')}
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
