import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useExclusiveAction } from '@/components/hooks/useExclusiveAction';
import { useCurrentOverlay } from '@/components/overlays/overlayContext';
import type { ChangeSet } from '@/domain/changeSet';

/** Deletes the record that a form edits, and closes the form if that succeeds. */
export function DeleteButton({
  label,
  onDelete,
}: {
  label: string;
  onDelete: () => Promise<ChangeSet | null>;
}): ReactElement {
  const { closeOverlay } = useCurrentOverlay();
  const [deleteRecord] = useExclusiveAction(async () => {
    if (await onDelete()) closeOverlay();
  });
  return <Button label={label} variant="danger" onPress={deleteRecord} />;
}
