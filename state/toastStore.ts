import { createObservableValue, type ReadonlyObservableValue } from './observableValue';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Shown as an Undo button. */
  onUndo?: () => void;
}

export interface ToastStore {
  toast$: ReadonlyObservableValue<Toast | null>;
  /** The height of the docked panel that toasts must clear; 0 when there is none. */
  panelHeight$: ReadonlyObservableValue<number>;
  setPanelHeight: (height: number) => void;
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  showError: (message: string) => void;
  dismissToast: () => void;
  /** Dismisses the current toast only if it offers Undo. */
  dismissUndoToast: () => void;
}

export function createToastStore(): ToastStore {
  const toast$ = createObservableValue<Toast | null>(null);
  const panelHeight$ = createObservableValue(0);
  return {
    toast$,
    panelHeight$,
    setPanelHeight: panelHeight$.set,
    showToast: toast$.set,
    showError: (message) => toast$.set({ message, isError: true }),
    dismissToast: () => toast$.set(null),
    dismissUndoToast: () => {
      if (toast$.peek()?.onUndo) toast$.set(null);
    },
  };
}
