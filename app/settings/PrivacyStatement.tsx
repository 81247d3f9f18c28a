import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { useCurrentOverlay } from '@/components/overlays/overlayContext';
import { useTheme } from '@/components/themeContext';

/** Keep these claims in step with the guarantees in docs/release.md. */
export function PrivacyStatement({ onBackUp }: { onBackUp: () => void }): ReactElement {
  const { getPaletteTone } = useTheme();
  const { closeOverlay } = useCurrentOverlay();
  return (
    <BottomSheet title="Privacy">
      <BottomSheetScrollView>
        <RowCard>
          <ListRow
            icon="mobile-screen"
            title="Your work stays on this device"
            subtitle="It leaves Holdline only when you save or share a file, and goes where you choose."
          />
          <ListRow
            icon="eye-slash"
            title="No account, ads or tracking"
            subtitle="Holdline has no server, never goes online and collects nothing about you."
          />
          <ListRow
            icon="lock"
            title="No permissions"
            subtitle="It never asks for your camera, photos, microphone, location or contacts, and uses only the files and folders you pick."
          />
        </RowCard>
        <RowCard>
          <ListRow
            icon="triangle-exclamation"
            tone={getPaletteTone('yellow')}
            title="Backups are yours to make"
            subtitle="This device’s cloud backup skips your projects, and deleting Holdline deletes them. Save a backup to keep them safe or move them to a new device."
          />
        </RowCard>
        <Button
          label="Back up now"
          icon="box-archive"
          onPress={() => {
            closeOverlay();
            onBackUp();
          }}
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
