import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import { THERAPY_KINDS } from '../../diary';
import { useIsLargeText } from '../../hooks';
import type { SessionForm } from './editorSchema';

export function KindField({ control }: Pick<SessionForm, 'control'>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'kind' });
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={t('therapy.editor.kind')} style={styles.grid}>
      {THERAPY_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          icon={THERAPY_KIND_ICONS[kind].icon}
          label={t(`record.therapyKindShort.${kind}`)}
          isSelected={kind === field.value}
          onPress={() => field.onChange(kind)}
          style={[styles.chip, !isLargeText && styles.halfWidth]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1 },
  halfWidth: { minWidth: '44%' },
});
