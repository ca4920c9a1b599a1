import {useTranslation} from 'react-i18next';
import {Group, ListRow, Screen, Text} from '../../../components';
import {useLanguage} from '../../../locales';
import type {RouteProps} from '../../../navigation';
import {usePreference, useStall, useUser} from '../../../store/hooks';
import {keysOf} from '../../../utils';
import {useSignOut} from '../../auth/useSignOut';
import {ChoiceRow} from './ChoiceRow';
import {useLink} from './useLink';

/** Each in its own words, so that it can be found from the other. */
const languages = [
  {value: 'zh', label: '中文'},
  {value: 'en', label: 'English'},
] as const;
const themes = ['system', 'light', 'dark'] as const;
const reportIcons = {
  DailySales: 'chart-bar',
  CashClose: 'cash-check',
  FundBalances: 'bank-outline',
  ProfitAndLoss: 'scale-balance',
  TruckloadSettlement: 'truck-check-outline',
} as const;

function SignOutRow() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <ListRow
      icon="logout"
      tone="error"
      title={t('signOut.action')}
      onPress={signOut}
    />
  );
}

export default function MeScreen({navigation}: RouteProps<'Me'>) {
  const {t} = useTranslation();
  const link = useLink();
  const user = useUser();
  const {roles} = useStall();
  const language = useLanguage();
  const [, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');
  return (
    <Screen>
      <Group>
        <ListRow
          icon="account-circle"
          title={user.displayName}
          subtitle={user.email}
          chevron
          onPress={() => navigation.navigate('ProfileName')}>
          <Text size="small" tone="accent">
            {roles.map(role => t(`roles.${role}`)).join(' · ')}
          </Text>
        </ListRow>
      </Group>
      <Group title={t('reports.title')}>
        {keysOf(reportIcons).map(name =>
          link(name, reportIcons[name], t(`reports.titles.${name}`)),
        )}
      </Group>
      <Group title={t('me.stall')}>
        {link('StallSettings', 'store-cog-outline', t('me.settings.title'))}
        {link('FundAccounts', 'wallet-outline', t('funds.title'))}
        {link('Staff', 'account-group-outline', t('staff.title'))}
        {link('Activity', 'history', t('staff.activity.title'))}
      </Group>
      <Group title={t('me.files')}>
        {link(
          'Import',
          'account-arrow-left-outline',
          t('files.import.title.contacts'),
          {list: 'contacts'},
        )}
        {link(
          'Import',
          'file-import-outline',
          t('files.import.title.products'),
          {list: 'products'},
        )}
        {link('Export', 'file-export-outline', t('files.export.title'))}
      </Group>
      <Group title={t('profile.thisDevice')}>
        {link('Printer', 'printer-outline', t('sheets.printer.title'))}
        {link('PendingSync', 'cloud-sync-outline', t('sync.title'))}
        <ChoiceRow
          icon="translate"
          title={t('me.language')}
          options={languages}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('me.theme')}
          options={themes.map(value => ({
            value,
            label: t(`me.themes.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
      </Group>
      <Group title={t('me.account')}>
        {link(
          'Password',
          'lock-outline',
          t(
            user.hasPassword ? 'profile.changePassword' : 'profile.setPassword',
          ),
        )}
        {link('Devices', 'devices', t('profile.devices'))}
        <SignOutRow />
      </Group>
    </Screen>
  );
}
