import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** The scale of the content, and the offset of its centre from the centre of the viewport. */
type Zoom = {
  scale: number;
  x: number;
  y: number;
};

/** Pinch, drag and double tap for `content`, which is centred in `viewport` and fits into it at scale 1. */
export function useZoomGesture(viewport: Size, content: Size) {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  function limitOffset({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under the viewport's point `focalX`, `focalY` in place. */
  function calculateZoom(requestedScale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const factor = scale / current.scale;
    return limitOffset({
      scale,
      x: current.x * factor + (focalX - viewport.width / 2) * (1 - factor),
      y: current.y * factor + (focalY - viewport.height / 2) * (1 - factor),
    });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(calculateZoom(zoom.get().scale * scaleChange, focalX, focalY)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(limitOffset({ scale, x: x + changeX, y: y + changeY }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => zoom.set(withTiming(calculateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y))),
  });

  return { zoom, gesture: useSimultaneousGestures(pinch, pan, doubleTap) };
}
