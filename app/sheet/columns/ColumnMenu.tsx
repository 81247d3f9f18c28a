import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { useConfirmation } from '@/components/overlays/ConfirmationDialog';
import { deleteColumn, duplicateColumn, moveColumn } from '@/domain/edits/columns';
import { fillGaps, findColumnGaps } from '@/domain/edits/fillGaps';
import type { Column } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

import { ColumnForm } from './ColumnForm';

interface ColumnMenuProps {
  sheet: Sheet;
  column: Column;
  onSelectAll: () => void;
}

export function ColumnMenu({
  sheet: shownSheet,
  column,
  onSelectAll,
}: ColumnMenuProps): ReactElement {
  const { sheetStore, overlayStore } = useStores();
  const { editSheet } = sheetStore;
  const requestConfirmation = useConfirmation();
  const { columns } = shownSheet;
  const exposureCount = getColumnExposures(shownSheet, column.id).length;

  async function confirmAndDeleteColumn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${column.name}”?`,
      message:
        exposureCount === 0
          ? 'It has no exposures.'
          : `Its ${formatCount(exposureCount, 'exposure')} will be deleted too.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      await editSheet((sheet) => deleteColumn(sheet, column.id), `Deleted ${column.name}`);
  }

  const actions: MenuAction[] = [
    {
      label: 'Edit column',
      icon: 'pen',
      onSelect: () => overlayStore.openOverlay(<ColumnForm columns={columns} column={column} />),
    },
    {
      label: 'Move left',
      icon: 'arrow-left',
      isDisabled: column === columns[0],
      onSelect: () => editSheet((sheet) => moveColumn(sheet, column.id, -1)),
    },
    {
      label: 'Move right',
      icon: 'arrow-right',
      isDisabled: column === columns.at(-1),
      onSelect: () => editSheet((sheet) => moveColumn(sheet, column.id, 1)),
    },
    {
      label: 'Duplicate',
      icon: 'copy',
      onSelect: () =>
        editSheet(
          (sheet, createId) => duplicateColumn(sheet, column.id, createId),
          `Duplicated ${column.name}`,
        ),
    },
    {
      label: 'Fill gaps',
      icon: 'fill-drip',
      isDisabled: findColumnGaps(shownSheet, column.id).length === 0,
      onSelect: () =>
        editSheet(
          (sheet) => fillGaps(findColumnGaps(sheet, column.id)),
          `Filled the gaps in ${column.name}`,
        ),
    },
    {
      label: 'Select all drawings',
      icon: 'object-group',
      isDisabled: exposureCount === 0,
      onSelect: onSelectAll,
    },
    {
      label: 'Delete column',
      icon: 'trash',
      isDestructive: true,
      onSelect: confirmAndDeleteColumn,
    },
  ];
  return <ActionMenu title={column.name} actions={actions} />;
}
