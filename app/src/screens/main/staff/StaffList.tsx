import type {Member} from '@steelyard/ledger';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Empty,
  List,
  ListRow,
  RoundButton,
  Screen,
  Text,
} from '../../../components';
import {useNav} from '../../../navigation';
import {useUser} from '../../../store/hooks';
import {useSearch} from '../../../utils';
import {nameOf, staffRows} from './members';
import {useMembers} from './useMembers';

function MemberRow({member}: {member: Member}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const isMe = useUser().id === member.userId;
  const {status} = member;
  return (
    <ListRow
      title={nameOf(member)}
      tone={status === 'removed' ? 'muted' : undefined}
      subtitle={member.roles.map(role => t(`roles.${role}`)).join(' · ')}
      right={
        status === 'active' ? (
          isMe && <Badge tone="accent" label={t('staff.you')} />
        ) : (
          <Badge
            tone={status === 'invited' ? 'warning' : 'muted'}
            label={t(`staff.${status}`)}
          />
        )
      }
      chevron
      onPress={() => navigation.navigate('MemberForm', {memberId: member.id})}>
      {member.displayName !== null && (
        <Text size="small" tone="muted" numberOfLines={1}>
          {member.inviteEmail}
        </Text>
      )}
    </ListRow>
  );
}

export function StaffList({search = ''}: {search?: string}) {
  const {t} = useTranslation();
  const navigation = useNav();
  const members = useMembers();
  const rows = useSearch(
    useMemo(() => staffRows(members.items), [members.items]),
    search,
  );
  const invite = {
    label: t('staff.invite'),
    onPress: () => navigation.navigate('MemberForm', {}),
  };
  return (
    <Screen
      scroll={false}
      floating={<RoundButton icon="account-plus" {...invite} />}>
      <List
        items={rows}
        paging={members}
        keyOf={row => row.member.id}
        renderItem={row => <MemberRow member={row.member} />}
        empty={
          <Empty icon="account-search-outline" title={t('staff.noMatch')} />
        }
        footer={
          members.items.length === 1 &&
          !search && (
            <Empty
              icon="account-group-outline"
              title={t('staff.alone')}
              message={t('staff.aloneHint')}
              action={{...invite, label: t('staff.inviteFirst')}}
            />
          )
        }
      />
    </Screen>
  );
}
