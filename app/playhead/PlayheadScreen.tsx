import { type ReactElement, useCallback } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { SheetLoader } from '@/app/navigation/SheetLoader';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { LoadingView } from '@/components/LoadingView';
import { useServices } from '@/state/contexts';
import { readRememberedFrame } from '@/state/rememberedFrames';

import { PlayheadView } from './PlayheadView';

export function PlayheadScreen({ route }: ScreenProps<'Playhead'>): ReactElement {
  const { sceneId } = route.params;
  const { settingsStorage } = useServices();
  const rememberedFrame = useAsyncResult(
    useCallback(() => readRememberedFrame(settingsStorage, sceneId), [sceneId, settingsStorage]),
  );
  return (
    <SheetLoader sceneId={sceneId}>
      {(openSheet) =>
        rememberedFrame.status === 'fulfilled' ? (
          <PlayheadView {...openSheet} initialFrame={rememberedFrame.value} />
        ) : (
          <LoadingView label="Opening scene…" />
        )
      }
    </SheetLoader>
  );
}
