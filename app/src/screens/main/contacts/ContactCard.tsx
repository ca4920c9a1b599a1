import {formatCents, type Contact, type Local} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Divider,
  Notice,
  Row,
  Text,
  useToast,
} from '../../../components';
import {useRead} from '../../../store/hooks';
import {space} from '../../../theme';
import {keysOf} from '../../../utils';
import {SyncBadge} from '../sync';
import {ContactBalance} from './ContactBalance';

const ageTones = {
  upTo7DaysCents: 'text',
  upTo30DaysCents: 'text',
  upTo60DaysCents: 'warning',
  olderCents: 'error',
} as const;

function DebtByAge({id}: {id: string}) {
  const {t} = useTranslation();
  const {data: debt} = useRead('readDebtByAge', {params: {id}});
  if (!debt?.totalCents) {
    return null;
  }
  return (
    <>
      <Divider />
      <Row role="group" aria-label={t('contacts.age.title')}>
        {keysOf(ageTones).map(age => (
          <View key={age} style={styles.age}>
            <Text size="caption" tone="muted">
              {t(`contacts.age.${age}`)}
            </Text>
            <Text
              bold={debt[age] > 0}
              tone={debt[age] > 0 ? ageTones[age] : 'muted'}>
              {formatCents(debt[age])}
            </Text>
          </View>
        ))}
      </Row>
    </>
  );
}

/** The field may hold two numbers or a remark; the first number is dialled. */
const diallable = (phone: string) =>
  /\+?\d[\d ()-]*/.exec(phone.normalize('NFKC'))?.[0].replace(/[ ()-]/g, '');

function Phone({phone}: {phone: string}) {
  const {t} = useTranslation();
  const toast = useToast();
  const number = diallable(phone);
  const call = () =>
    Linking.openURL(`tel:${number}`).catch(() =>
      toast(t('contacts.cannotCall')),
    );
  return (
    <View style={styles.phone}>
      {number && (
        <Button
          kind="outline"
          icon="phone"
          label={t('contacts.call')}
          onPress={call}
        />
      )}
      <Text selectable size="small" tone="muted">
        {phone}
      </Text>
    </View>
  );
}

export function ContactCard({contact}: {contact: Local<Contact>}) {
  const {t} = useTranslation();
  const {id, kind, name, phone, note, balanceCents = 0, sync} = contact;
  return (
    <Card>
      <Row style={styles.spread}>
        <View style={styles.who}>
          <Text size="small" tone="muted">
            {`${t(`contactKinds.${kind}`)} · ${name}`}
          </Text>
          <ContactBalance large contact={contact} />
        </View>
        {phone ? <Phone phone={phone} /> : null}
      </Row>
      {sync && (
        <Row>
          <SyncBadge sync={sync} />
        </Row>
      )}
      {note ? <Text size="small">{note}</Text> : null}
      {contact.archived && <Notice message={t('contacts.archivedHint')} />}
      {kind === 'customer' && balanceCents > 0 && !sync && (
        <DebtByAge id={id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: {alignItems: 'flex-end'},
  who: {flexGrow: 1, flexBasis: 170},
  phone: {alignItems: 'flex-end', gap: space.xs, maxWidth: '100%'},
  age: {flexGrow: 1, flexBasis: 130},
});
