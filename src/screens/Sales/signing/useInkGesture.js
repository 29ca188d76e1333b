import { Skia } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Turns a finger's movement into a Skia path. It runs on the UI thread, so the ink keeps up while
 * JavaScript is busy with a sync, and React renders once for each stroke.
 *
 * @param {(extent: number) => void} options.onStrokeEnd
 */
export function useInkGesture({ isEnabled, onStrokeEnd }) {
  const [pathBuilder] = useState(() => Skia.PathBuilder.Make());
  const path = useSharedValue(() => pathBuilder.build());
  const activeStroke = useSharedValue(null);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-gesture')
        .enabled(isEnabled)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          activeStroke.set({ start: { x, y }, last: { x, y }, extent: 0 });
          pathBuilder.moveTo(x, y);
        })
        .onUpdate(({ x, y }) => {
          const { start, last, extent } = activeStroke.get();
          const distance = Math.hypot(x - start.x, y - start.y);
          activeStroke.set({ start, last: { x, y }, extent: Math.max(extent, distance) });
          // Curves between midpoints join without corners, even when touch events are sparse.
          pathBuilder.quadTo(last.x, last.y, (last.x + x) / 2, (last.y + y) / 2);
          path.set(pathBuilder.build());
        })
        .onFinalize(() => {
          const stroke = activeStroke.get();
          if (!stroke) return;
          activeStroke.set(null);
          pathBuilder.lineTo(stroke.last.x, stroke.last.y);
          path.set(pathBuilder.build());
          scheduleOnRN(onStrokeEnd, stroke.extent);
        }),
    [isEnabled, onStrokeEnd, pathBuilder, path, activeStroke],
  );

  return { gesture, path };
}
