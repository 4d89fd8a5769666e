import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useServices, useStoredPath } from '../../hooks';
import { Icon } from './Icon';

interface ImageProps {
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  /** Defaults to `cover`. */
  resizeMode?: 'cover' | 'contain';
  /** Without it the image is decorative. */
  accessibilityLabel?: string;
}

/** The image of a document or progress photo. */
export function StoredImage({ filePath, ...imageProps }: ImageProps & { filePath: string }) {
  return <FileImage path={useStoredPath(filePath)} {...imageProps} />;
}

/** The image at the absolute `path`: an empty surface while it loads, an icon when it is missing or undecodable. */
export function FileImage({ path, style, resizeMode = 'cover', accessibilityLabel }: ImageProps & { path: string }) {
  const styles = useStyles();
  const { fileSystem } = useServices();
  const [source, setSource] = useState<{ path: string; uri: string } | null>(null);
  const [failedPath, setFailedPath] = useState<string | null>(null);

  useEffect(() => {
    fileSystem.getImageUri(path).then(
      (uri) => setSource({ path, uri }),
      () => setFailedPath(path),
    );
  }, [fileSystem, path]);

  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img' as const, 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[styles.surface, style]}>
      {failedPath === path && <Icon name="image-off-outline" color="secondaryText" />}
      {failedPath !== path && source?.path === path && (
        <Image
          source={{ uri: source.uri }}
          resizeMode={resizeMode}
          // Android decodes at the size of the view, which keeps a list of full-page scans within memory.
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised, overflow: 'hidden' },
}));
