import type { ReactElement } from 'react';

import { createObservableValue, type ReadonlyObservableValue } from './observableValue';

export interface Overlay {
  id: number;
  element: ReactElement;
  /** True while the exit animation runs. */
  isClosing: boolean;
}

/**
 * The stack of bottom sheets and dialogs. They are drawn in one root host rather than in `Modal`s,
 * because iOS refuses to present a modal while another is open or closing.
 */
export interface OverlayStore {
  overlays$: ReadonlyObservableValue<readonly Overlay[]>;
  /** Shows `element` above everything else. */
  openOverlay: (element: ReactElement) => void;
  /** Starts the exit animation, after which the host calls `removeOverlay`. */
  closeOverlay: (id: number) => void;
  removeOverlay: (id: number) => void;
}

export function createOverlayStore(): OverlayStore {
  const overlays$ = createObservableValue<readonly Overlay[]>([]);
  let lastId = 0;
  return {
    overlays$,
    openOverlay: (element) => {
      lastId += 1;
      overlays$.set([...overlays$.peek(), { id: lastId, element, isClosing: false }]);
    },
    closeOverlay: (id) =>
      overlays$.set(
        overlays$
          .peek()
          .map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      ),
    removeOverlay: (id) => overlays$.set(overlays$.peek().filter((overlay) => overlay.id !== id)),
  };
}
