import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar title="Licences" />
    </Screen>
  );
}
