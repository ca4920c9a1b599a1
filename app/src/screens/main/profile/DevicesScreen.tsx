import type {Device} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  ErrorNotice,
  List,
  ListRow,
  Notice,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useCall, usePages} from '../../../store/hooks';
import {useDates, useTask} from '../../../utils';

function DeviceRow({device}: {device: Device}) {
  const {t} = useTranslation();
  const dates = useDates();
  const call = useCall();
  const confirm = useConfirm();
  const toast = useToast();
  const name = device.name || t('profile.unnamed');
  const signOut = useTask(async () => {
    const sure = await confirm({
      title: t('profile.signOutTitle', {name}),
      message: t('profile.signOutMessage'),
      confirmLabel: t('signOut.action'),
      danger: true,
    });
    if (sure) {
      await call('signOutDevice', {params: {id: device.id}});
      toast(t('profile.signedOut', {name}));
    }
  });
  return (
    <ListRow
      icon="devices"
      title={name}
      subtitle={
        device.current
          ? null
          : t('profile.lastUsed', {moment: dates.moment(device.lastUsedAt)})
      }
      right={
        device.current ? (
          <Badge tone="accent" label={t('profile.thisDevice')} />
        ) : (
          <Button
            danger
            kind="clear"
            label={t('signOut.action')}
            busy={signOut.busy}
            onPress={signOut.run}
          />
        )
      }>
      <Text size="small" tone="muted">
        {t('profile.signedIn', {moment: dates.moment(device.createdAt)})}
      </Text>
      <ErrorNotice error={signOut.error} />
    </ListRow>
  );
}

export default function DevicesScreen() {
  const {t} = useTranslation();
  const devices = usePages('listDevices', {});
  return (
    <Screen title={t('profile.devices')} scroll={false}>
      <List
        items={devices.items}
        paging={devices}
        keyOf={device => device.id}
        renderItem={device => <DeviceRow device={device} />}
        header={<Notice message={t('profile.devicesHint')} />}
        empty={null}
      />
    </Screen>
  );
}
