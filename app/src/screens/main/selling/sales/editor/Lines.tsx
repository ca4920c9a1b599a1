import {toQty} from '@steelyard/ledger';
import {memo, useRef, type Dispatch} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Touchable} from '../../../../../components';
import {space, themedStyles} from '../../../../../theme';
import {
  figuresOf,
  lineCentsOf,
  priceCentsOf,
  qtyMilliOf,
  type DraftLine,
} from '../draft/draft';
import type {Edit} from '../draft/editing';
import {LineRow} from '../LineRow';
import type {PadProps} from './Figure';
import {Shortage, wantedMilliOf} from './Shortage';

interface RowProps {
  line: DraftLine;
  index: number;
  open: boolean;
  wantedMilli: number;
  replacedId: string | undefined;
  edit: Dispatch<Edit>;
}

const DraftRow = memo(({line, index, open, edit, ...stock}: RowProps) => {
  const styles = useStyles();
  const [figure] = figuresOf(line);
  const weighing = {
    packages: line.packages || 0,
    grossQty: line.gross || 0,
    tareQty: line.tare || 0,
  };
  return (
    <Touchable
      onPress={() => edit({type: 'open', place: {pad: 'line', index, figure}})}
      style={[styles.row, open && styles.open]}>
      <LineRow
        productId={line.productId}
        truckloadId={line.truckloadId}
        qty={toQty(qtyMilliOf(line))}
        unitPriceCents={priceCentsOf(line)}
        weighing={line.weighed ? weighing : null}
        lineCents={lineCentsOf(line)}>
        <Shortage lot={line} {...stock} />
      </LineRow>
    </Touchable>
  );
});

/** The ticket so far. A tap on a line opens its figures. */
export function Lines({editing: {draft, place}, edit}: PadProps) {
  const {t} = useTranslation();
  const list = useRef<ScrollView>(null);
  const last = draft.lines.length - 1;
  const openIndex = place?.pad === 'line' ? place.index : undefined;
  return (
    <ScrollView
      ref={list}
      role="group"
      aria-label={t('sales.lines')}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        (openIndex ?? last) === last &&
        list.current?.scrollToEnd({animated: false})
      }>
      {draft.lines.map((line, index) => (
        <DraftRow
          key={index}
          {...{line, index, edit}}
          open={index === openIndex}
          wantedMilli={wantedMilliOf(draft, line)}
          replacedId={draft.rewrite?.ticketId}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  open: {backgroundColor: colors.selected},
}));
