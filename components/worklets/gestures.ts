// Gestures whose callbacks run on the UI thread. See animatedStyles.ts for what they may capture.
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, type SharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_SLOP = 10;

/** Scrolls `scrollX` within [0, `maxScrollX`], with momentum. Fails on a vertical drag. */
export function createHorizontalScrollGesture(
  scrollX: SharedValue<number>,
  maxScrollX: number,
): PanGesture {
  return Gesture.Pan()
    .enabled(maxScrollX > 0)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onBegin(() => {
      cancelAnimation(scrollX);
    })
    .onChange((event) => {
      scrollX.set(clamp(scrollX.get() - event.changeX, 0, maxScrollX));
    })
    .onEnd((event) => {
      scrollX.set(withDecay({ velocity: -event.velocityX, clamp: [0, maxScrollX] }));
    });
}

/** Lowers `visibility` from 1 to 0 over a downward drag of `height`, then reports the release. */
export function createDragDownGesture(
  visibility: SharedValue<number>,
  height: number,
  onRelease: (distance: number, velocity: number) => void,
): PanGesture {
  return Gesture.Pan()
    .activeOffsetY(DRAG_SLOP)
    .onChange((event) => {
      visibility.set(clamp(1 - event.translationY / height, 0, 1));
    })
    .onEnd((event) => {
      scheduleOnRN(onRelease, event.translationY, event.velocityY);
    });
}
