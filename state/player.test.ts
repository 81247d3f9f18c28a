import range from 'lodash/range';

import { createFakeClock } from '@/test/fakes/fakeClock';

import { createPlayer } from './player';

function startPlayer({ fps = 24, lengthFrames = 96, initialFrame = 1, ...options } = {}) {
  const clock = createFakeClock();
  const playedFrames = [];
  const onFramesPlayed = ({ startFrame, endFrame }) =>
    playedFrames.push(...range(startFrame, endFrame + 1, 1));
  const player = createPlayer({ clock, fps, lengthFrames, initialFrame, onFramesPlayed });
  player.updateOptions(options);
  player.startPlayback();

  /** Delivers one tick at `timeMs` after the start, and returns the frame then shown. */
  function tickAtTime(timeMs) {
    clock.advanceTime(timeMs - clock.getMonotonicTime());
    return player.frame$.peek();
  }

  return { player, playedFrames, tickAtTime };
}

it('advances 48 frames in one second at 24 fps and double speed', () => {
  expect(startPlayer({ speed: 2 }).tickAtTime(1000)).toBe(49);
});

it('shows the first frame for its full duration', () => {
  expect([0, 83, 84].map(startPlayer({ fps: 12 }).tickAtTime)).toEqual([1, 1, 2]);
});

it('shows the last frame of a loop for its full duration', () => {
  expect(
    [333, 334].map(startPlayer({ fps: 12, lengthFrames: 4, isLooping: true }).tickAtTime),
  ).toEqual([4, 1]);
});

it('keeps time when the UI drops frames', () => {
  expect([16, 400, 1000].map(startPlayer().tickAtTime)).toEqual([1, 10, 25]);
});

it('does not drift over ten minutes at 60 fps and double speed', () => {
  const { tickAtTime } = startPlayer({ fps: 60, speed: 2, lengthFrames: 86_400 });

  range(0, 600_000, 17).forEach(tickAtTime);

  expect(tickAtTime(600_000)).toBe(72_001);
});

it('stops on the last frame without a loop', () => {
  const { player, tickAtTime } = startPlayer();

  expect(tickAtTime(10_000)).toBe(96);
  expect(player.isPlaying$.peek()).toBe(false);
});

it('starts from the first frame when played on the last', () => {
  expect(startPlayer({ initialFrame: 96 }).tickAtTime(0)).toBe(1);
});

it('loops within the play range', () => {
  const { tickAtTime } = startPlayer({ range: { startFrame: 10, endFrame: 19 }, isLooping: true });

  expect([0, 500].map(tickAtTime)).toEqual([10, 12]);
});

it('continues from the current frame after a change of speed', () => {
  const { player, tickAtTime } = startPlayer();
  tickAtTime(1000);

  player.updateOptions({ speed: 0.5 });

  expect(tickAtTime(2000)).toBe(37);
});

it('continues from a frame that is scrubbed to', () => {
  const { player, tickAtTime } = startPlayer();
  tickAtTime(1000);

  player.seekToFrame(5);

  expect(tickAtTime(1500)).toBe(17);
});

it('stays on its frame while paused', () => {
  const { player, tickAtTime } = startPlayer();
  tickAtTime(500);

  player.pausePlayback();

  expect(tickAtTime(2000)).toBe(13);
});

it('reports the frames that a slow tick skips, across the end of a loop', () => {
  const { playedFrames, tickAtTime } = startPlayer({ fps: 12, lengthFrames: 4, isLooping: true });

  [170, 420].forEach(tickAtTime);

  expect(playedFrames).toEqual([1, 2, 3, 4, 1, 2]);
});
