import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FileImage } from '../../components';
import { useServices, useStoredPath } from '../../hooks';
import { useZoomGesture, type Size } from './useZoomGesture';

/** Both platforms decode an image at its layout size, so it is laid out larger and scaled down to stay sharp. */
const LAYOUT_SCALE = 2;

/** Returns null while the size is unknown, and for an image that cannot be read. */
function useAspectRatio(path: string): number | null {
  const { fileSystem } = useServices();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  useEffect(() => {
    const clearAspectRatio = () => setAspectRatio(null);
    fileSystem
      .getImageUri(path)
      .then((uri) => Image.getSize(uri, (width, height) => setAspectRatio(width / height), clearAspectRatio))
      .catch(clearAspectRatio);
  }, [fileSystem, path]);
  return aspectRatio;
}

function fitIntoViewport(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

export function ZoomableImage({ filePath, accessibilityLabel }: { filePath: string; accessibilityLabel: string }) {
  const path = useStoredPath(filePath);
  const aspectRatio = useAspectRatio(path);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const { zoom, gesture } = useZoomGesture(viewport, aspectRatio ? fitIntoViewport(viewport, aspectRatio) : viewport);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / LAYOUT_SCALE }] };
  });
  const layoutSize = { width: viewport.width * LAYOUT_SCALE, height: viewport.height * LAYOUT_SCALE };

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <FileImage
            path={path}
            resizeMode="contain"
            accessibilityLabel={accessibilityLabel}
            style={[styles.image, layoutSize]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  image: { backgroundColor: 'transparent' },
});
