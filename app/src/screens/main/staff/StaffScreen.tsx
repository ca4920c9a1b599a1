import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components';
import {StaffList} from './StaffList';

export default function StaffScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('staff.title')} scroll={false}>
      <StaffList />
    </Screen>
  );
}
