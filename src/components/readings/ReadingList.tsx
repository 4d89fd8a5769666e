import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useContentPadding } from '../../hooks';
import { SwipeToDelete } from '../controls/SwipeToDelete';
import { ListGroup, ListRow } from '../display/ListRow';
import { SectionHeader } from '../display/SectionHeader';

interface ReadingListProps<Reading> {
  /** Oldest first. The list shows the newest first. */
  readings: readonly Reading[];
  header: ReactNode;
  emptyState: ReactElement;
  getId: (reading: Reading) => string;
  describeReading: (reading: Reading) => { title: string; subtitle: string; value?: string };
  onEdit: (reading: Reading) => void;
  onDelete: (reading: Reading) => Promise<unknown>;
}

/** The virtualized list of weights or measurements, for a screen with an `AddButton`. */
export function ReadingList<Reading>(props: ReadingListProps<Reading>) {
  const { readings, header, emptyState, getId, describeReading, onEdit, onDelete } = props;
  const { t } = useTranslation();
  const hasReadings = readings.length > 0;
  const contentPadding = useContentPadding({ hasAddButton: hasReadings });
  const newestFirst = useMemo(() => readings.slice().reverse(), [readings]);

  return (
    <FlatList
      data={newestFirst}
      keyExtractor={getId}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasReadings && <SectionHeader title={t('weight.entries')} />}
        </View>
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <SwipeToDelete onDelete={() => onDelete(item)}>
            <ListGroup>
              <ListRow {...describeReading(item)} onPress={() => onEdit(item)} />
            </ListGroup>
          </SwipeToDelete>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.tiny },
  row: { paddingTop: SPACING.small },
});
