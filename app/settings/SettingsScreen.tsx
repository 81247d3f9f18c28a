import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar title="Settings" />
    </Screen>
  );
}
