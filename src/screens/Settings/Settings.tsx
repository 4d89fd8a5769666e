import { useTranslation } from 'react-i18next';
import { Disclaimer, ScrollScreen, StackHeader } from '../../components';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PreferenceSection } from './PreferenceSection';
import { ReminderSection } from './ReminderSection';

export function Settings() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <AccountSection />
      <ReminderSection />
      <PreferenceSection />
      <DataSection />
      <Disclaimer />
    </ScrollScreen>
  );
}
