import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { GridBlock } from '@/components/grid/GridBlock';
import { finishTransitions, pressControl, renderSheet } from '@/test/renderApp';

async function startPlayback(settings = {}) {
  const scene = {
    columns: [{ name: 'Fox', timing: '1 2 3 . 5' }],
    markers: [
      { kind: 'dialogue', frame: 10, length: 5, text: 'Ready?' },
      { kind: 'beat', frame: 20, text: 'Beat 1' },
    ],
  };
  const services = await renderSheet(scene, {}, settings);
  await pressControl('Playhead');
  await pressControl('Play');
  return {
    ...services,
    advanceTime: (durationMs) => act(() => services.clock.advanceTime(durationMs)),
  };
}

it('shows frame 49 and its timecode after one second at double speed', async () => {
  const { advanceTime } = await startPlayback();
  await pressControl('2×', 'radio');

  advanceTime(1000);

  expect(screen.getByTestId('playhead-frame')).toHaveTextContent('49');
  expect(screen.getByTestId('playhead-timecode')).toHaveTextContent('00:00:02:00');
});

it('updates the active label on each frame', async () => {
  const { advanceTime } = await startPlayback();

  for (const expectedLabel of ['2', '3', '–', '5']) {
    advanceTime(42);

    expect(screen.getByTestId('active-labels')).toHaveTextContent(expectedLabel);
  }
});

it('shows a marker that covers the current frame', async () => {
  const { advanceTime } = await startPlayback();

  advanceTime(500);

  expect(within(screen.getByTestId('active-markers')).getByText('Ready?')).toBeOnTheScreen();
});

it('re-renders no grid block on a tick', async () => {
  const { advanceTime } = await startPlayback();
  // A block that renders gives its root view a new props object.
  const listBlockOutputs = () =>
    screen.UNSAFE_getAllByType(GridBlock).map((block) => block.findByType('View').props);
  const outputsBeforeTick = listBlockOutputs();

  advanceTime(42);

  expect(listBlockOutputs().filter((output) => !outputsBeforeTick.includes(output))).toHaveLength(
    0,
  );
});

it('gives a haptic tick for a beat that a slow frame skips over', async () => {
  const { advanceTime, haptics } = await startPlayback();

  advanceTime(1000);

  expect(haptics.playTick).toHaveBeenCalledTimes(1);
});

it('marks the frame that was showing when the finger landed', async () => {
  const { advanceTime, repository } = await startPlayback();
  advanceTime(250);

  fireEvent(screen.getByRole('button', { name: 'Tap to mark' }), 'pressIn');
  advanceTime(100);
  await pressControl('Tap to mark');

  expect(await repository.listAll('markers')).toContainEqual(
    expect.objectContaining({ text: 'Mark 1', frame: 7 }),
  );
});

it('keeps playing after a mark', async () => {
  await startPlayback();

  await pressControl('Tap to mark');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it.each(['background', 'inactive'])('pauses when the app becomes %s', async (status) => {
  await startPlayback();

  act(() => AppState.addEventListener.mock.lastCall[1](status));
  await finishTransitions();

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('stops playing when the screen closes', async () => {
  const { advanceTime, haptics } = await startPlayback();

  await pressControl('Back');
  advanceTime(1000);

  expect(haptics.playTick).not.toHaveBeenCalled();
});

it('holds a wake lock until the screen closes', async () => {
  const { acquireWakeLock } = await startPlayback();
  const releaseWakeLock = acquireWakeLock.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressControl('Back');

  expect(releaseWakeLock).toHaveBeenCalled();
});

it('returns to the first frame with Loop on', async () => {
  const { advanceTime } = await startPlayback();
  await pressControl('Loop', 'switch');

  advanceTime(4000);

  expect(screen.getByTestId('playhead-frame')).toHaveTextContent('1');
});

it('steps back one frame', async () => {
  const { advanceTime } = await startPlayback();
  advanceTime(500);

  await pressControl('Previous frame');

  expect(screen.getByTestId('playhead-frame')).toHaveTextContent('12');
});

it('gives no haptic tick when that setting is off', async () => {
  const { advanceTime, haptics } = await startPlayback({ isBeatHapticsEnabled: false });

  advanceTime(1000);

  expect(haptics.playTick).not.toHaveBeenCalled();
});

it.each([
  ['increment', '14'],
  ['decrement', '12'],
])("steps one frame on a screen reader's %s of the slider", async (actionName, expectedFrame) => {
  const { advanceTime } = await startPlayback();
  advanceTime(500);

  fireEvent(screen.getByLabelText('Scrub'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(screen.getByTestId('playhead-frame')).toHaveTextContent(expectedFrame);
});
