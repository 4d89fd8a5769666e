import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TherapyKindGrid } from '../../components';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import type { SessionForm } from './editorSchema';

export function KindField({ control }: Pick<SessionForm, 'control'>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'kind' });
  return (
    <View role="radiogroup" aria-label={t('therapy.editor.kind')}>
      <TherapyKindGrid
        getChipProps={(kind) => ({
          role: 'radio',
          icon: THERAPY_KIND_ICONS[kind].icon,
          isSelected: kind === field.value,
          onPress: () => field.onChange(kind),
        })}
      />
    </View>
  );
}
