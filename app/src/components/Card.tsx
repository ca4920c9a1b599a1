import {Card as ElementsCard} from '@rneui/themed';
import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, themedStyles} from '../theme';
import {Text} from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

export function Card({title, right, children}: Props & {right?: ReactNode}) {
  const styles = useStyles();
  return (
    <ElementsCard wrapperStyle={styles.content}>
      {title !== undefined && (
        <View style={styles.head}>
          <Text role="heading" bold size="title" style={styles.title}>
            {title}
          </Text>
          {right}
        </View>
      )}
      {children}
    </ElementsCard>
  );
}

export const Divider = () => <View style={useStyles().divider} />;

export function SectionTitle({children}: {children: string}) {
  return (
    <Text
      role="heading"
      bold
      size="small"
      tone="muted"
      style={useStyles().section}>
      {children}
    </Text>
  );
}

/** A few rows in one card with lines between them, as in settings. With no rows it shows nothing. */
export function Group({title, children}: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <ElementsCard containerStyle={styles.flush}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </ElementsCard>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  content: {gap: space.md},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  title: {flex: 1},
  flush: {padding: 0},
  section: {padding: space.xs, paddingBottom: space.sm},
  divider: {height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
}));
