import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import type { MimeType } from '../../diary';
import { createThemedStyles } from '../../hooks';
import { Icon } from '../display/Icon';
import { FileImage } from '../display/StoredImage';

interface DocumentThumbnailProps {
  /** An absolute path. */
  path: string;
  mimeType: MimeType;
  isMissing?: boolean;
}

export function DocumentThumbnail({ path, mimeType, isMissing }: DocumentThumbnailProps) {
  const styles = useStyles();
  if (!isMissing && mimeType !== 'application/pdf') {
    return <FileImage path={path} style={styles.thumbnail} />;
  }
  return (
    <View style={[styles.thumbnail, isMissing ? styles.missing : styles.pdf]}>
      <Icon
        name={isMissing ? 'file-alert-outline' : 'file-document-outline'}
        size={26}
        color={isMissing ? 'amber' : 'accent'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  thumbnail: { width: 48, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control - 2 },
  pdf: { backgroundColor: tones.accent.tint },
  missing: { backgroundColor: tones.amber.tint },
}));
