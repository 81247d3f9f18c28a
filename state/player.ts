import clamp from 'lodash/clamp';

import { containsFrame, type FrameRange } from '@/domain/frameRange';
import { getPlaybackPosition, listPlayedRanges, type PlaybackOptions } from '@/domain/playback';
import type { Clock } from '@/services/services';

import { createObservableValue, type ReadonlyObservableValue } from './observableValue';

interface PlayerConfig {
  clock: Clock;
  fps: number;
  lengthFrames: number;
  initialFrame: number;
  /** Receives every frame that playback reaches, including those that a slow UI skips. */
  onFramesPlayed: (range: FrameRange) => void;
}

export interface Player {
  frame$: ReadonlyObservableValue<number>;
  isPlaying$: ReadonlyObservableValue<boolean>;
  options$: ReadonlyObservableValue<PlaybackOptions>;
  /** Starts from the beginning of the range if the frame is outside the range or is its last. */
  startPlayback: () => void;
  pausePlayback: () => void;
  /** Playback, if it is running, continues from `frame`. */
  seekToFrame: (frame: number) => void;
  updateOptions: (changes: Partial<PlaybackOptions>) => void;
}

export function createPlayer({
  clock,
  fps,
  lengthFrames,
  initialFrame,
  onFramesPlayed,
}: PlayerConfig): Player {
  const frame$ = createObservableValue(clamp(initialFrame, 1, lengthFrames));
  const isPlaying$ = createObservableValue(false);
  const options$ = createObservableValue<PlaybackOptions>({
    speed: 1,
    isLooping: false,
    range: { startFrame: 1, endFrame: lengthFrames },
  });
  let origin = { frame: 1, time: 0 };
  let requestId = 0;

  function restartClock(frame: number): void {
    origin = { frame, time: clock.getMonotonicTime() };
    frame$.set(frame);
  }

  function handleTick(timestamp: number): void {
    const previousFrame = frame$.peek();
    const options = options$.peek();
    const { frame, isFinished } = getPlaybackPosition(
      origin.frame,
      timestamp - origin.time,
      fps,
      options,
    );
    if (frame !== previousFrame) {
      frame$.set(frame);
      for (const range of listPlayedRanges(previousFrame, frame, options.range))
        onFramesPlayed(range);
    }
    if (isFinished) isPlaying$.set(false);
    else requestId = clock.requestFrame(handleTick);
  }

  function startPlayback(): void {
    if (isPlaying$.peek()) return;
    const { range } = options$.peek();
    const canResume = containsFrame(range, frame$.peek()) && frame$.peek() < range.endFrame;
    restartClock(canResume ? frame$.peek() : range.startFrame);
    isPlaying$.set(true);
    onFramesPlayed({ startFrame: origin.frame, endFrame: origin.frame });
    requestId = clock.requestFrame(handleTick);
  }

  function pausePlayback(): void {
    if (!isPlaying$.peek()) return;
    clock.cancelFrame(requestId);
    isPlaying$.set(false);
  }

  function seekToFrame(frame: number): void {
    const { startFrame, endFrame } = isPlaying$.peek()
      ? options$.peek().range
      : { startFrame: 1, endFrame: lengthFrames };
    restartClock(clamp(frame, startFrame, endFrame));
  }

  function updateOptions(changes: Partial<PlaybackOptions>): void {
    options$.set({ ...options$.peek(), ...changes });
    seekToFrame(frame$.peek());
  }

  return { frame$, isPlaying$, options$, startPlayback, pausePlayback, seekToFrame, updateOptions };
}
