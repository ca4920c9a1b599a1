import {contactGroup, type Contact} from '@steelyard/ledger';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Choice, Notice, Row, Screen} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {skip, useCan, useRead, useTruckload} from '../../../store/hooks';
import {TruckloadList} from '../selling/purchasing/TruckloadList';
import {ContactCard} from './ContactCard';
import {Statement} from './statement/Statement';
import {useArchive} from './useArchive';
import {useContactActions} from './useContactActions';
import {WithContact} from './WithContact';

type Props = RouteProps<'ContactStatement'>;

const views = ['byDay', 'byTruckload'] as const;

/** A settled truckload may no longer be on the device. */
function useNamedTruckload(id: string | undefined) {
  const held = useTruckload(id);
  const {data} = useRead('readTruckload', id && !held ? {params: {id}} : skip);
  const label = (held ?? data)?.label ?? '';
  return useMemo(() => (id ? {id, label} : undefined), [id, label]);
}

function ContactStatement({
  contact,
  route,
  navigation,
}: Props & {contact: Contact}) {
  const {t} = useTranslation();
  const can = useCan();
  const {id, kind, name} = contact;
  const truckload = useNamedTruckload(route.params.truckloadId);
  const [view, setView] = useState<(typeof views)[number]>('byDay');
  const archive = useArchive(contact);
  const edit = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('ContactForm', {id}),
  } as const;
  const buttons = useContactActions(contact, truckload?.id);

  const frame = {
    actions: can('contacts.manage') ? [edit, archive] : [],
    footer: buttons.length > 0 && (
      <Row>
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            grow
            kind={index === buttons.length - 1 ? 'solid' : 'outline'}
            {...button}
          />
        ))}
      </Row>
    ),
  };
  const card = <ContactCard contact={contact} />;
  if (!can(`${contactGroup(kind)}.statements`)) {
    return (
      <Screen title={name} {...frame}>
        {card}
      </Screen>
    );
  }

  const viewChoice = kind === 'consignor' && !truckload && (
    <Choice
      label={t('contacts.truckloads.view')}
      options={views.map(value => ({
        value,
        label: t(`contacts.truckloads.${value}`),
      }))}
      value={view}
      onChange={setView}
    />
  );
  if (viewChoice && view === 'byTruckload') {
    return (
      <Screen title={name} scroll={false} {...frame}>
        <TruckloadList
          query={{consignorId: id}}
          opens="AccountOfSales"
          header={
            <>
              {card}
              {viewChoice}
            </>
          }
        />
      </Screen>
    );
  }
  return (
    <Statement subject={{kind, id, name, truckload}} {...frame}>
      {card}
      {viewChoice}
      {truckload && (
        <Notice
          message={t('contacts.truckloads.only', {label: truckload.label})}>
          <Button
            kind="clear"
            label={t('contacts.truckloads.all')}
            onPress={() => navigation.setParams({truckloadId: undefined})}
          />
        </Notice>
      )}
    </Statement>
  );
}

export default function ContactStatementScreen(props: Props) {
  return (
    <WithContact id={props.route.params.id}>
      {contact => (
        <ContactStatement key={contact.id} contact={contact} {...props} />
      )}
    </WithContact>
  );
}
