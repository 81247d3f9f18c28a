import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { TitledCard } from '@/components/forms/TitledCard';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';

import { LICENCE_DATA, type LicenceEntry } from './licences';

export function LicenceText({ entry }: { entry: LicenceEntry }): ReactElement {
  return (
    <BottomSheet title={entry.name}>
      <BottomSheetScrollView>
        <TitledCard title={entry.licenceId}>
          {entry.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} variant="secondary">
              {LICENCE_DATA.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </TitledCard>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
