// Jest and the browser have one JavaScript runtime, so they hide the mistakes that crash a worklet
// on a phone. These tests run each worklet's compiled code with only its captured values in scope.
import { runInNewContext } from 'node:vm';

import { act, renderHook } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { useAnimatedReaction } from 'react-native-reanimated';

import { useHorizontalScrollStyle, useInterpolatedStyle, useStepIndex } from './animatedStyles';
import { createDragDownGesture, createHorizontalScrollGesture } from './gestures';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedStyle: (worklet) => worklet,
  useAnimatedReaction: jest.fn(),
}));

class FakeSharedValue {
  constructor(public currentValue) {}

  get() {
    return this.currentValue;
  }

  set(value) {
    this.currentValue = value;
  }
}

/** The library functions that exist on the UI thread, where the real one needs that thread. */
const UI_THREAD_FUNCTIONS = {
  scheduleOnRN: ({ remoteFunction }, ...args) => remoteFunction(...args),
  cancelAnimation: jest.fn(),
  withDecay: (config) => ({ decay: config }),
};

function copyToUiThread(value, name) {
  if (name in UI_THREAD_FUNCTIONS) return UI_THREAD_FUNCTIONS[name];
  // An ordinary function can be passed to scheduleOnRN, but not called.
  if (typeof value === 'function') return value.__workletHash ? value : { remoteFunction: value };
  const isCopyable =
    value instanceof FakeSharedValue || [value].flat().every((item) => typeof item !== 'object');
  if (!isCopyable) throw new Error(`The worklet captures the object ${name}`);
  return value;
}

function runWorklet(worklet, ...args) {
  const isolatedWorklet = runInNewContext(`(${worklet.__initData.code})`);
  return isolatedWorklet.call({ __closure: mapValues(worklet.__closure, copyToUiThread) }, ...args);
}

it.each([
  ['opacity', { opacity: 5 }],
  ['translateX', { transform: [{ translateX: 5 }] }],
  ['translateY', { transform: [{ translateY: 5 }] }],
  ['scale', { transform: [{ scale: 5 }] }],
])('interpolates %s', (property, expectedStyle) => {
  const { result } = renderHook(() =>
    useInterpolatedStyle(new FakeSharedValue(0.5), property, [0, 1], [0, 10]),
  );

  expect(runWorklet(result.current)).toEqual(expectedStyle);
});

it('moves the columns against the scroll offset', () => {
  const { result } = renderHook(() => useHorizontalScrollStyle(new FakeSharedValue(48)));

  expect(runWorklet(result.current)).toEqual({ transform: [{ translateX: -48 }] });
});

it('sends a changed step index to React', () => {
  const { result } = renderHook(() => useStepIndex(new FakeSharedValue(100), 48));
  const [readIndex, reactToIndex] = useAnimatedReaction.mock.lastCall;

  act(() => runWorklet(reactToIndex, runWorklet(readIndex), null));

  expect(result.current).toBe(3);
});

describe('the horizontal scroll gesture', () => {
  function sendEvent(handlerName, event) {
    const scrollX = new FakeSharedValue(90);
    runWorklet(createHorizontalScrollGesture(scrollX, 100).handlers[handlerName], event);
    return scrollX;
  }

  it('stops momentum when a finger lands', () => {
    const scrollX = sendEvent('onBegin', {});

    expect(UI_THREAD_FUNCTIONS.cancelAnimation).toHaveBeenCalledWith(scrollX);
  });

  it('stops at the last column', () => {
    expect(sendEvent('onChange', { changeX: -30 }).get()).toBe(100);
  });

  it('continues with momentum after release', () => {
    expect(sendEvent('onEnd', { velocityX: -500 }).get()).toEqual({
      decay: { velocity: 500, clamp: [0, 100] },
    });
  });
});

describe('the drag-down gesture', () => {
  it('follows the finger', () => {
    const visibility = new FakeSharedValue(1);

    runWorklet(createDragDownGesture(visibility, 400, jest.fn()).handlers.onChange, {
      translationY: 100,
    });

    expect(visibility.get()).toBe(0.75);
  });

  it('reports its release to React', () => {
    const onRelease = jest.fn();

    runWorklet(createDragDownGesture(new FakeSharedValue(1), 400, onRelease).handlers.onEnd, {
      translationY: 100,
      velocityY: 900,
    });

    expect(onRelease).toHaveBeenCalledWith(100, 900);
  });
});
