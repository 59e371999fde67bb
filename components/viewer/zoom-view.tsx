import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const PAGE_MARGIN = SPACING.lg;

/** Fractions of the content's width and height. */
export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

interface ZoomViewProps {
  aspectRatio: number;
  /** Centered in the viewport until a gesture chooses another point. */
  focusPoint: Point;
  zoom: number;
  onZoomChange: (zoom: number) => void;
  children: (size: Size) => ReactNode;
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Scales its content during a pinch, then lays it out at the new size so that it redraws sharply. */
export function ZoomView({
  aspectRatio,
  focusPoint,
  zoom,
  onZoomChange,
  children,
}: ZoomViewProps): ReactElement {
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const anchor = useSharedValue(focusPoint);
  const pinchScale = useSharedValue(1);
  const width = Math.round(Math.max(0, viewport.width - 2 * PAGE_MARGIN) * zoom);
  const height = Math.round(width / aspectRatio);

  function scrollToAnchor(): void {
    const { x, y } = anchor.get();
    horizontalScrollRef.current?.scrollTo({
      x: getCenteringOffset(x, width, viewport.width),
      animated: false,
    });
    verticalScrollRef.current?.scrollTo({
      y: getCenteringOffset(y, height, viewport.height),
      animated: false,
    });
  }

  const handleViewportChange = useEffectEvent(scrollToAnchor);
  useEffect(() => handleViewportChange(), [viewport]);

  // Without these, a scroll that starts with the first finger cancels the pinch on Android.
  const verticalScrollGesture = Gesture.Native();
  const horizontalScrollGesture =
    Gesture.Native().simultaneousWithExternalGesture(verticalScrollGesture);
  const pinchGesture = Gesture.Pinch()
    .simultaneousWithExternalGesture(verticalScrollGesture, horizontalScrollGesture)
    .runOnJS(true)
    .onStart((event) => anchor.set({ x: event.focalX / width, y: event.focalY / height }))
    .onUpdate((event) => pinchScale.set(clampZoom(zoom * event.scale) / zoom))
    .onEnd((event) => {
      pinchScale.set(1);
      onZoomChange(clampZoom(zoom * event.scale));
    });
  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart((event) => {
      anchor.set({ x: event.x / width, y: event.y / height });
      onZoomChange(zoom === MIN_ZOOM ? DOUBLE_TAP_ZOOM : MIN_ZOOM);
    });

  // A scale transform is about the view's center; the translation moves its origin to the anchor.
  const pinchStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (anchor.get().x - 0.5) * width * (1 - pinchScale.get()) },
      { translateY: (anchor.get().y - 0.5) * height * (1 - pinchScale.get()) },
      { scale: pinchScale.get() },
    ],
  }));

  return (
    <View style={layoutStyles.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <GestureDetector gesture={verticalScrollGesture}>
        <ScrollView ref={verticalScrollRef} onContentSizeChange={scrollToAnchor}>
          <GestureDetector gesture={horizontalScrollGesture}>
            <ScrollView
              ref={horizontalScrollRef}
              horizontal
              contentContainerStyle={styles.content}
              onContentSizeChange={scrollToAnchor}
            >
              <GestureDetector gesture={Gesture.Race(pinchGesture, doubleTapGesture)}>
                <Animated.View style={[{ width, height }, pinchStyle]}>
                  {children({ width, height })}
                </Animated.View>
              </GestureDetector>
            </ScrollView>
          </GestureDetector>
        </ScrollView>
      </GestureDetector>
    </View>
  );
}

function getCenteringOffset(
  fraction: number,
  contentLength: number,
  viewportLength: number,
): number {
  const maxOffset = contentLength + 2 * PAGE_MARGIN - viewportLength;
  return Math.max(
    0,
    Math.min(maxOffset, PAGE_MARGIN + fraction * contentLength - viewportLength / 2),
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN },
});
