import type {Contact, Local} from '@steelyard/ledger';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Badge,
  Icon,
  IconButton,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useNav} from '../../../navigation';
import {themedStyles} from '../../../theme';
import {SyncMark} from '../sync';
import {ContactBalance} from './ContactBalance';
import {useArchive} from './useArchive';

export const swipeActionPx = 96;

interface Props {
  contact: Local<Contact>;
}

/** What a swipe to the left uncovers. */
export function SwipeAction({contact, onUsed}: Props & {onUsed: () => void}) {
  const styles = useStyles();
  const {icon, label, onPress} = useArchive(contact);
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        onUsed();
        onPress();
      }}
      style={styles.action}>
      <Icon name={icon} color="warning" />
      <Text size="small" bold tone="warning">
        {label}
      </Text>
    </Touchable>
  );
}

const ArchiveButton = ({contact}: Props) => (
  <IconButton color="muted" {...useArchive(contact)} />
);

export const ContactRow = memo(
  ({
    contact,
    selected,
    archiveButton,
  }: Props & {selected: boolean; archiveButton: boolean}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNav();
    return (
      <View style={[styles.row, selected && styles.selected]}>
        <View style={styles.main}>
          <SyncMark sync={contact.sync}>
            <ListRow
              title={contact.name}
              subtitle={contact.phone}
              right={<ContactBalance contact={contact} />}
              onPress={() =>
                navigation.navigate('ContactStatement', {id: contact.id})
              }>
              {contact.note ? (
                <Text size="small" tone="muted" numberOfLines={1}>
                  {contact.note}
                </Text>
              ) : null}
              {contact.archived && (
                <Row>
                  <Badge label={t('common.archived')} />
                </Row>
              )}
            </ListRow>
          </SyncMark>
        </View>
        {archiveButton && <ArchiveButton contact={contact} />}
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.selected},
  main: {flex: 1},
  action: {
    flex: 1,
    width: swipeActionPx,
    alignSelf: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.warningTint,
  },
}));
