import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { SheetLoader } from '@/app/navigation/SheetLoader';

import { SheetEditor } from './SheetEditor';

export function SheetScreen({ route }: ScreenProps<'Sheet'>): ReactElement {
  const { sceneId, highlight } = route.params;
  return (
    <SheetLoader sceneId={sceneId}>
      {(openSheet) => <SheetEditor key={sceneId} {...openSheet} highlight={highlight} />}
    </SheetLoader>
  );
}
