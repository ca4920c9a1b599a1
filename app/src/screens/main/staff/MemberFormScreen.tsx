import {useTranslation} from 'react-i18next';
import {Failed, Loading, Screen} from '../../../components';
import type {RouteProps} from '../../../navigation';
import {skip, useRead} from '../../../store/hooks';
import {InviteForm} from './InviteForm';
import {RolesForm} from './RolesForm';

export default function MemberFormScreen({route}: RouteProps<'MemberForm'>) {
  const {t} = useTranslation();
  const id = route.params?.memberId;
  const {
    data: member,
    error,
    refresh,
  } = useRead('readMember', id ? {params: {id}} : skip);
  if (!id || member?.status === 'removed') {
    return <InviteForm key={id} former={member} />;
  }
  // Keyed by the roles too: a form filled from the cache would hand back one that was since taken away.
  return member ? (
    <RolesForm key={[id, ...member.roles].join()} member={member} />
  ) : (
    <Screen title={t('staff.title')}>
      {error ? <Failed error={error} onRetry={refresh} /> : <Loading />}
    </Screen>
  );
}
