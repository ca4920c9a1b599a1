import {useTranslation} from 'react-i18next';
import {Badge, ErrorNotice, Group, ListRow} from '../../components';
import {useSession, useSessionActions} from '../../store/hooks';
import {useTask} from '../../utils';

/** The user's stalls, each with its city and their roles there. */
export function StallList({onOpened}: {onOpened?: () => void}) {
  const {t} = useTranslation();
  const {stalls, stallId} = useSession();
  const {openStall} = useSessionActions();
  const open = useTask(async (id: string) => {
    if (id !== stallId) {
      await openStall(id);
    }
    onOpened?.();
  });
  return (
    <>
      <Group>
        {stalls.map(({id, name, city, roles}) => (
          <ListRow
            key={id}
            icon="storefront-outline"
            title={name}
            subtitle={[city, ...roles.map(role => t(`roles.${role}`))]
              .filter(Boolean)
              .join(' · ')}
            right={
              id === stallId && (
                <Badge tone="accent" label={t('stalls.current')} />
              )
            }
            chevron={id !== stallId}
            onPress={() => open.run(id)}
          />
        ))}
      </Group>
      <ErrorNotice error={open.error} />
    </>
  );
}
