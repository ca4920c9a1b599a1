import {
  formatCents,
  isClosed,
  type HandoverLine,
  type SettlementPreview,
} from '@steelyard/ledger';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  Group,
  MoneyField,
  Notice,
  Row,
  Screen,
  SwitchField,
} from '../../../../components';
import {useCan, useRecords, useStall, useToday} from '../../../../store/hooks';
import {figureStyle} from '../form/figureStyle';
import {countOf, differencesOf, type Count} from './counts';
import {AccountCard, Difference, Voids} from './figures';
import {SettlementRow} from './SettlementRow';
import {useClosing, type CountForm} from './useClosing';

const leastAccountPx = 260;

interface FieldProps {
  form: CountForm;
  day: string;
  line: HandoverLine;
  count: Count;
}

function CountedField({form, day, line, count}: FieldProps) {
  const {t} = useTranslation();
  const asked = day < useToday() ? 'heldAtEnd' : 'counted';
  const {accountId, countedCents} = count;
  return (
    <>
      <MoneyField
        form={form}
        name={`counted.${accountId}`}
        label={t(`cashier.settlement.${asked}`, {account: line.name})}
        hint={
          countedCents === null ? t('cashier.settlement.leaveEmpty') : undefined
        }
        signed={line.expectedCents < 0}
        style={figureStyle}
        onChange={() => {
          // A count begun before the day turns over must not close the next one.
          form.setValue('day', day);
          form.setValue(`seen.${accountId}`, line.expectedCents);
        }}
      />
      {countedCents !== null && (
        <Difference large cents={count.differenceCents} />
      )}
      {count.expectedCents !== line.expectedCents && (
        <Notice
          tone="warning"
          message={t('cashier.settlement.moved', {
            amount: formatCents(count.expectedCents),
          })}
        />
      )}
    </>
  );
}

interface Props {
  form: CountForm;
  preview: SettlementPreview;
  refresh: () => Promise<void>;
  /** Above the accounts. */
  children: ReactNode;
}

export function Counting({form, preview, refresh, children}: Props) {
  const {t} = useTranslation();
  const can = useCan();
  const {day, cashierId, lines} = preview;
  const closed = isClosed(useStall(), day);
  const earlier = useRecords('settlement', {from: day, to: day}).items;
  const done =
    closed &&
    !can('books.oversee') &&
    earlier.some(each => each.cashierId === cashierId && !each.voided);
  const [counted, seen] = useWatch({
    control: form.control,
    name: ['counted', 'seen'],
  });
  const {submit, busy, failure} = useClosing(form, preview, refresh);
  const countFor = (line: HandoverLine) => countOf(line, {counted, seen});
  const differences = differencesOf(lines.map(countFor));

  const footer = (
    <>
      {failure && <Notice tone="error" message={failure} />}
      {differences.length > 0 && (
        <Row>
          {differences.map(cents => (
            <Difference key={cents} cents={cents} />
          ))}
        </Row>
      )}
      <Button
        icon="printer-outline"
        label={t('cashier.settlement.close')}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen wide footer={!done && footer}>
      {children}
      {closed && (
        <Notice
          message={t(
            `cashier.settlement.${done ? 'closedAndSettled' : 'closed'}`,
          )}
        />
      )}
      <Group>
        {earlier.map(settlement => (
          <SettlementRow key={settlement.id} settlement={settlement} />
        ))}
      </Group>
      {!closed && (
        <Card>
          <SwitchField
            form={form}
            name="shiftOnly"
            label={t('cashier.settlement.shiftOnly')}
            hint={t('cashier.settlement.shiftOnlyHint')}
          />
        </Card>
      )}
      <Columns leastPx={leastAccountPx}>
        {lines.map(line => (
          <AccountCard key={line.accountId} line={line}>
            {!done && (
              <CountedField {...{form, day, line}} count={countFor(line)} />
            )}
          </AccountCard>
        ))}
      </Columns>
      <Voids day={day} voids={preview.voids} />
    </Screen>
  );
}
