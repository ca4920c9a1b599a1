import {formatCents} from '@steelyard/ledger';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount, Badge, Row, Text, Touchable} from '../../../../components';
import {recordPages, useCanOpen, useOpenRecord} from '../../../../navigation';
import {space, type Tone} from '../../../../theme';
import {useDates} from '../../../../utils';
import {SyncBadge} from '../../sync';
import type {Line} from './lines';
import {lineText} from './lineText';
import type {Subject} from './subject';

interface Props {
  line: Line;
  subject: Subject;
}

/** Only in an account is more a gain. What lowers a contact's balance is what settles it. */
function toneOf({line, subject}: Props): Tone | undefined {
  if (line.wasVoided || line.isVoid || line.sync === 'refused') {
    return 'muted';
  }
  if (subject.kind === 'fund') {
    return undefined;
  }
  return line.amountCents < 0 ? 'success' : 'text';
}

/** Unlike a `ListRow`, it gives the goods the row's whole width. */
export const LineRow = memo(({line, subject}: Props) => {
  const {t} = useTranslation();
  const dates = useDates();
  const openRecord = useOpenRecord();
  const opens = useCanOpen()(recordPages[line.record.recordKind]);
  const {title, context, details} = lineText(line, subject, t);
  const when = `${dates.day(line.day)} ${dates.time(line.occurredAt)}`;
  const Frame = opens ? Touchable : View;
  return (
    <Frame style={styles.frame} onPress={() => openRecord(line.record)}>
      <View style={styles.head}>
        <View style={styles.what}>
          <Row style={styles.title}>
            <Text bold struck={line.wasVoided}>
              {title}
            </Text>
            {line.wasVoided && <Badge label={t('contacts.statement.voided')} />}
            <SyncBadge sync={line.sync} />
          </Row>
          <Text size="small" tone="muted">
            {[when, ...context].join(' · ')}
          </Text>
        </View>
        <View style={styles.figures}>
          <Amount
            signed
            size="body"
            cents={line.amountCents}
            tone={toneOf({line, subject})}
          />
          {line.balanceCents !== undefined && (
            <Text size="small" tone="muted">
              {t('contacts.statement.balance', {
                amount: formatCents(line.balanceCents),
              })}
            </Text>
          )}
        </View>
      </View>
      {details.length > 0 && <Text size="small">{details.join('\n')}</Text>}
    </Frame>
  );
});

const styles = StyleSheet.create({
  frame: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    gap: space.xs,
  },
  head: {flexDirection: 'row', gap: space.md},
  what: {flex: 1, gap: 2},
  title: {rowGap: 0},
  figures: {alignItems: 'flex-end', gap: 2, maxWidth: '55%'},
});
