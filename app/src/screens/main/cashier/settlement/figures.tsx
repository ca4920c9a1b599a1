import {
  formatCents,
  type HandoverLine,
  type SettlementPreview,
} from '@steelyard/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  Badge,
  Card,
  Divider,
  Fact,
  Group,
  ListRow,
  Text,
  useShortList,
} from '../../../../components';
import {useOpenRecord} from '../../../../navigation';
import {expectedRows, voidRow} from '../../sheets/handoverSheet';

const looks = {
  short: {tone: 'error', icon: 'arrow-down-bold'},
  even: {tone: 'success', icon: 'check'},
  over: {tone: 'warning', icon: 'arrow-up-bold'},
} as const;

export function Difference({cents, large}: {cents: number; large?: boolean}) {
  const {t} = useTranslation();
  const uneven = cents < 0 ? 'short' : 'over';
  const side = cents === 0 ? 'even' : uneven;
  const label = t(`cashier.settlement.${side}`, {
    amount: formatCents(Math.abs(cents)),
  });
  return large ? (
    <Text
      bold
      size="title"
      align="right"
      tone={looks[side].tone}
      aria-live="polite">
      {label}
    </Text>
  ) : (
    <Badge label={label} {...looks[side]} />
  );
}

/** How an account's expected balance comes about. Its count follows as `children`. */
export function AccountCard({
  line,
  children,
}: {
  line: HandoverLine;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={line.name}>
      <Card title={line.name}>
        {expectedRows(line, t).map(({label, value}, index) => (
          <Fact key={index} label={label} value={value} />
        ))}
        <Divider />
        <Fact
          strong
          label={t('sheets.handover.expected')}
          value={<Amount cents={line.expectedCents} />}
        />
        {children}
      </Card>
    </View>
  );
}

export function Voids({day, voids}: Pick<SettlementPreview, 'day' | 'voids'>) {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {shown, more} = useShortList(voids, 10);
  return (
    <Group title={t('sheets.handover.voids')}>
      {shown.map(entry => {
        const {cells, notes} = voidRow(entry, day, t);
        const [title = '', amount] = cells;
        return (
          <ListRow
            key={entry.id}
            chevron
            title={title}
            subtitle={notes?.[0]}
            value={amount}
            onPress={() => openRecord(entry.record)}
          />
        );
      })}
      {more}
    </Group>
  );
}
