import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../../hooks';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';

/** The entry to the clinic report, for a `ListGroup`. */
export function ReportRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <ListRow
      icon="file-document-check-outline"
      tone="purple"
      title={t('checklist.report.title')}
      subtitle={t(isPremium ? 'checklist.report.hint' : 'checklist.report.lockedHint')}
      accessory={isPremium ? undefined : <Icon name="lock-outline" size={20} color="secondaryText" />}
      onPress={onPress}
    />
  );
}
