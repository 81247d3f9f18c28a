import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar title="Export" />
    </Screen>
  );
}
