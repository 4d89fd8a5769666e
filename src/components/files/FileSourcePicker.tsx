import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING } from '../../constants/theme';
import {
  createThemedStyles,
  useDescribeFileProblem,
  useIsLargeText,
  useTheme,
  type FileKind,
  type FileProblem,
  type FileSelection,
  type FileSource,
} from '../../hooks';
import type { PreparedFile } from '../../storage';
import { OpenSettingsButton } from '../controls/OpenSettingsButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconCircle } from '../display/Icon';
import { FieldError } from '../fields/Field';
import { Notice } from '../feedback/Notice';

const ICON_SIZE = 44;

const SOURCES: Record<FileKind, FileSource[]> = {
  document: ['camera', 'library', 'files'],
  photo: ['camera', 'library'],
};

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
  files: 'folder-outline',
};

interface FileSourcePickerProps {
  selection: FileSelection;
  /** The form's message about the absent file. */
  error?: string;
  onSelect?: (file: PreparedFile) => void;
}

/** One tile for each source of a file, below the reason why the last attempt yielded none. */
export function FileSourcePicker({ selection, error, onSelect }: FileSourcePickerProps) {
  const { kind, problem, pendingSource, selectFile } = selection;
  const styles = useStyles();
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();

  async function handlePress(source: FileSource) {
    const file = await selectFile(source);
    if (file) {
      onSelect?.(file);
    }
  }

  return (
    <View style={styles.container}>
      {problem && <ProblemNotice problem={problem} />}
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        {SOURCES[kind].map((source) => (
          <Touchable
            key={source}
            aria-label={t(`documents.sources.${source}`)}
            aria-busy={source === pendingSource}
            disabled={pendingSource !== null}
            onPress={() => handlePress(source)}
            style={[styles.tile, isLargeText ? styles.row : styles.equalWidth]}
          >
            {source === pendingSource ? (
              <ActivityIndicator aria-hidden color={tones.accent.foreground} style={styles.spinner} />
            ) : (
              <IconCircle icon={SOURCE_ICONS[source]} tone="accent" size={ICON_SIZE} />
            )}
            <AppText variant="label">{t(`documents.sources.${source}`)}</AppText>
          </Touchable>
        ))}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

function ProblemNotice({ problem }: { problem: FileProblem }) {
  const describeProblem = useDescribeFileProblem();
  const isCancelled = problem === 'cancelled';
  return (
    <Notice
      tone={isCancelled ? 'grey' : 'amber'}
      icon={isCancelled ? 'information-outline' : 'alert-outline'}
      {...describeProblem(problem)}
    >
      {(problem === 'cameraDenied' || problem === 'libraryDenied') && <OpenSettingsButton />}
    </Notice>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.small },
  tiles: { gap: SPACING.small },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.gap,
    borderRadius: RADII.button,
    backgroundColor: colors.raised,
  },
  equalWidth: { flex: 1, paddingHorizontal: SPACING.tiny },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
}));
