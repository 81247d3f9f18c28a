import { type ReactElement, useCallback } from 'react';

import { Button } from '@/components/Button';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { LoadingView } from '@/components/LoadingView';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusMessage';
import { TitleBar } from '@/components/TitleBar';
import type { Project } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { useStores } from '@/state/contexts';

import { useValueWhileFocused } from './useValueWhileFocused';

export interface OpenSheet {
  sheet: Sheet;
  project: Project;
}

interface SheetLoaderProps {
  sceneId: string;
  children: (openSheet: OpenSheet) => ReactElement;
}

/** The root of a screen that works on one scene: it opens the scene, and shows loading and failure. */
export function SheetLoader({ sceneId, children }: SheetLoaderProps): ReactElement {
  const { libraryStore, sheetStore } = useStores();
  const opening = useAsyncResult(
    useCallback(() => sheetStore.openSheet(sceneId), [sceneId, sheetStore]),
  );
  const library = useValueWhileFocused(libraryStore.library$);
  const sheet = useValueWhileFocused(sheetStore.sheet$);
  const scene = library.scenes.find(({ id }) => id === sceneId);
  const project = library.projects.find(({ id }) => id === scene?.projectId);

  if (project && sheet?.scene.id === sceneId)
    return <Screen>{children({ sheet, project })}</Screen>;
  return (
    <Screen>
      <TitleBar title={scene?.name ?? 'Scene'} isFullWidth />
      {opening.status === 'rejected' ? (
        <StatusView
          graphic="triangle-exclamation"
          title="This scene couldn’t be opened"
          message="Nothing was changed. Please try again."
        >
          <Button label="Retry" icon="rotate-right" onPress={opening.retryLoad} />
        </StatusView>
      ) : (
        <LoadingView label="Opening scene…" />
      )}
    </Screen>
  );
}
