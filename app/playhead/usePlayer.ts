import { useFocusEffect } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { OpenSheet } from '@/app/navigation/SheetLoader';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import type { FrameRange } from '@/domain/frameRange';
import { hasBeatInRange } from '@/domain/sheetQueries';
import { useServices, useSetting } from '@/state/contexts';
import { createPlayer, type Player } from '@/state/player';
import { writeRememberedFrame } from '@/state/rememberedFrames';

const BEAT_PULSE_DURATION_MS = 220;
const REMEMBER_FRAME_DELAY_MS = 250;

/** While the screen is focused it stays awake. Leaving it or the app pauses playback. */
function useForegroundPlayback({ pausePlayback }: Player): void {
  const { acquireWakeLock } = useServices();
  useFocusEffect(acquireWakeLock);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') pausePlayback();
      });
      return () => {
        subscription.remove();
        pausePlayback();
      };
    }, [pausePlayback]),
  );
}

/** Stores the frame on each play, pause and paused seek. */
function useFramePersistence({ frame$, isPlaying$ }: Player, sceneId: string): void {
  const { settingsStorage } = useServices();
  useEffect(() => {
    const writeFrame = (): void => writeRememberedFrame(settingsStorage, sceneId, frame$.peek());
    // Timers stop in the background, so the first change is written at once.
    const scheduleWrite = debounce(writeFrame, REMEMBER_FRAME_DELAY_MS, { leading: true });
    const removePlayingListener = isPlaying$.onChange(writeFrame);
    const removeFrameListener = frame$.onChange(() => {
      if (!isPlaying$.peek()) scheduleWrite();
    });
    return () => {
      removePlayingListener();
      removeFrameListener();
      scheduleWrite.cancel();
      writeFrame();
    };
  }, [frame$, isPlaying$, sceneId, settingsStorage]);
}

/** Creates the screen's player. `beatPulse` jumps to 1 on each beat and fades to 0. */
export function usePlayer(
  { sheet, project }: OpenSheet,
  initialFrame: number,
): { player: Player; beatPulse: SharedValue<number> } {
  const { clock, haptics } = useServices();
  const isBeatHapticsEnabled = useSetting('isBeatHapticsEnabled');
  const beatPulse = useSharedValue(0);

  const onFramesPlayed = useStableCallback((range: FrameRange) => {
    if (!hasBeatInRange(sheet.markers, range)) return;
    if (isBeatHapticsEnabled) haptics.playTick();
    beatPulse.set(1);
    // The pulse only fades, and would be invisible if reduced motion skipped it.
    beatPulse.set(
      withTiming(0, { duration: BEAT_PULSE_DURATION_MS, reduceMotion: ReduceMotion.Never }),
    );
  });
  const [player] = useState(() =>
    createPlayer({
      clock,
      fps: project.fps,
      lengthFrames: sheet.scene.lengthFrames,
      initialFrame,
      onFramesPlayed,
    }),
  );

  useForegroundPlayback(player);
  useFramePersistence(player, sheet.scene.id);
  return { player, beatPulse };
}
