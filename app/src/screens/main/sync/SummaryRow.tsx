import type {ReactNode} from 'react';
import {Amount, ListRow, Text} from '../../../components';
import type {Summary} from './useSummary';

interface Props {
  summary: Summary;
  /** Shows one line of the details, not all. */
  brief?: boolean;
  children?: ReactNode;
  onPress?: () => void;
}

export function SummaryRow({summary, brief, children, onPress}: Props) {
  const {title, when, cents, details} = summary;
  return (
    <ListRow
      title={title}
      subtitle={when}
      right={cents !== undefined && <Amount cents={cents} />}
      onPress={onPress}>
      {details.length > 0 && (
        <Text size="small" tone="muted" numberOfLines={brief ? 1 : undefined}>
          {details.join(brief ? ' · ' : '\n')}
        </Text>
      )}
      {children}
    </ListRow>
  );
}
