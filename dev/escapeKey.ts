const listeners = new Set<() => void>();

// Text inputs stop key events from bubbling, so this listens in the capture phase.
document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') [...listeners].at(-1)?.();
  },
  { capture: true },
);

/** The Escape key stands in for Android's back button. */
export function addEscapeKeyListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
