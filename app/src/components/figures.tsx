import {formatCents, type Ticket, type Unit} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, tintOf, useColors, type Tone} from '../theme';
import {quantityText} from '../utils/quantityText';
import {Icon, type IconName} from './Icon';
import {Text, type TextProps} from './Text';

interface AmountProps extends TextProps {
  cents: number;
  /** Money in or out: "+60.00" in green, "-60.00" in red. */
  signed?: boolean;
}

export function Amount({cents, signed, ...rest}: AmountProps) {
  const gain = signed && cents > 0;
  const tone = gain ? 'success' : 'text';
  return (
    <Text
      bold
      size="title"
      {...rest}
      tone={rest.tone ?? (cents < 0 ? 'error' : tone)}>
      {(gain ? '+' : '') + formatCents(cents)}
    </Text>
  );
}

interface QuantityProps extends TextProps {
  qty: string;
  unit: Unit;
  signed?: boolean;
}

export function Quantity({qty, unit, signed, ...rest}: QuantityProps) {
  const {t} = useTranslation();
  const negative = qty.startsWith('-');
  const gain = signed && !negative && qty !== '0';
  const tone = gain ? 'success' : 'text';
  return (
    <Text
      bold
      size="title"
      {...rest}
      tone={rest.tone ?? (negative ? 'error' : tone)}>
      {quantityText((gain ? '+' : '') + qty, unit, t)}
    </Text>
  );
}

export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors[tintOf[tone]]}]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text size="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const ticketTones = {
  unpaid: 'error',
  partial: 'warning',
  paid: 'success',
  void: 'muted',
} as const;

export function TicketBadge({status}: {status: Ticket['status']}) {
  const {t} = useTranslation();
  return (
    <Badge label={t(`ticketStates.${status}`)} tone={ticketTones[status]} />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
