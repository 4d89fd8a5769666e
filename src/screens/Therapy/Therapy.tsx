import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AddButton, Button, ChipStrip, EmptyState, Screen, SessionCard, TabHeader } from '../../components';
import { THERAPY_KIND_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { getSessionUnits, groupSessionsByWeek, THERAPY_KINDS } from '../../diary';
import { useContentPadding, useDiary } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { WeekHeader } from './WeekHeader';

export function Therapy({ route }: ScreenProps<'Therapy'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Therapy'>>();
  const diary = useDiary();
  const { therapySessions } = diary;
  const kind = route.params?.kind;

  const unitsBySessionId = useMemo(() => getSessionUnits(diary), [diary]);
  const sections = useMemo(() => {
    const sessions = kind ? therapySessions.filter((session) => session.kind === kind) : therapySessions;
    return groupSessionsByWeek(sessions).map((week) => ({ key: week.start, week, data: week.sessions }));
  }, [therapySessions, kind]);
  const hasSessions = sections.length > 0;
  const contentPadding = useContentPadding({ hasAddButton: hasSessions });

  const addSession = () => navigation.navigate('SessionEditor', { kind });

  return (
    <Screen header={<TabHeader title={t('common.tabs.therapy')} />}>
      {(therapySessions.length > 0 || kind) && (
        <ChipStrip
          accessibilityLabel={t('therapy.filter')}
          options={[undefined, ...THERAPY_KINDS]}
          getLabel={(option) => (option ? t(`record.therapyKindShort.${option}`) : t('therapy.allKinds'))}
          value={kind}
          onChange={(selectedKind) => navigation.setParams({ kind: selectedKind })}
        />
      )}
      <SectionList
        // Another filter starts at the top.
        key={kind}
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={contentPadding}
        renderSectionHeader={({ section }) => (
          <View style={styles.cell}>
            <WeekHeader week={section.week} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <SessionCard session={item} unit={unitsBySessionId.get(item.id)} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            {...THERAPY_KIND_ICONS[kind ?? 'mld']}
            title={t('therapy.empty.title')}
            hint={t(`therapy.empty.hint.${kind ?? 'all'}`)}
          >
            <Button label={t('therapy.addSession')} icon="plus" onPress={addSession} />
          </EmptyState>
        }
      />
      {hasSessions && <AddButton accessibilityLabel={t('therapy.addSession')} onPress={addSession} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: SPACING.gap } });
