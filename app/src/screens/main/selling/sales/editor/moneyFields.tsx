import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Chip, Row, Text} from '../../../../../components';
import {paidCentsOf, roundTotals, totalsOf, typedCents} from '../draft/draft';
import {Figure, type PadProps} from './Figure';
import {useTills} from './PayingChips';

export function DiscountFields(pad: PadProps) {
  const {t} = useTranslation();
  const {goodsCents, totalCents} = totalsOf(pad.editing.draft);
  const offered = roundTotals(goodsCents);
  const roundTo = (cents: number) =>
    pad.edit({type: 'set', values: {discount: typedCents(goodsCents - cents)}});
  return (
    <>
      {offered.length > 0 && (
        <Row>
          <Text size="small">{t('sales.roundTo')}</Text>
          {offered.map(cents => (
            <Chip
              key={cents}
              label={formatCents(cents)}
              selected={cents === totalCents}
              onPress={() => roundTo(cents)}
            />
          ))}
        </Row>
      )}
      <Row>
        <Figure
          {...pad}
          label={t('sales.discount')}
          place={{pad: 'discount'}}
        />
      </Row>
    </>
  );
}

export function PartsFields({
  accountId,
  ...pad
}: PadProps & {accountId: string}) {
  const {t} = useTranslation();
  const {draft} = pad.editing;
  const tills = useTills(draft.paying);
  const {payments, totalCents, leftCents} = totalsOf(draft);
  const others = payments.filter(paid => paid.accountId !== accountId);
  const restCents = Math.max(0, totalCents - paidCentsOf(others));
  return (
    <>
      <Row>
        <Chip
          icon="arrow-down"
          label={t('sales.restHere')}
          onPress={() => pad.edit({type: 'text', text: typedCents(restCents)})}
        />
        <Text bold tone={leftCents < 0 ? 'error' : 'text'}>
          {t(leftCents < 0 ? 'sales.tooMuch' : 'sales.left', {
            amount: formatCents(Math.abs(leftCents)),
          })}
        </Text>
      </Row>
      <Row>
        {tills.map(({id, name}) => (
          <Figure
            key={id}
            {...pad}
            label={name}
            place={{pad: 'parts', accountId: id}}
          />
        ))}
      </Row>
    </>
  );
}
