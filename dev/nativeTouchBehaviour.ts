import { DURATIONS_MS } from '@/constants/tokens';

/**
 * A browser sends a tap's click after the gesture has ended, to whatever is then under the finger:
 * for example, the backdrop of the bottom sheet that the tap opened. A phone sends no such event.
 */
function suppressRetargetedClicks(): void {
  document.addEventListener(
    'touchend',
    (event) => {
      const isControl = (event.target as Element).closest('input, textarea, [tabindex]') !== null;
      if (!isControl && event.cancelable) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}

/** On a phone, a long press takes the touch from the scroll view. A browser would start scrolling. */
function suppressScrollAfterLongPress(): void {
  let touchStartTime = 0;
  let firstMoveTime: number | null = null;
  document.addEventListener(
    'touchstart',
    (event) => {
      touchStartTime = event.timeStamp;
      firstMoveTime = null;
    },
    { capture: true },
  );
  document.addEventListener(
    'touchmove',
    (event) => {
      firstMoveTime ??= event.timeStamp;
      if (firstMoveTime - touchStartTime >= DURATIONS_MS.longPress && event.cancelable)
        event.preventDefault();
    },
    { capture: true, passive: false },
  );
}

function disableBrowserScrollFeatures(): void {
  const style = document.createElement('style');
  style.textContent = [
    // A browser ignores a gesture's `touch-action` inside a scroll view, and takes sideways drags.
    '[data-testid="grid-viewport"] > * { touch-action: pan-y }',
    // Scroll anchoring would move the grid whenever the keypad's cursor moves.
    '* { overflow-anchor: none }',
  ].join('\n');
  document.head.append(style);
}

export function emulateNativeTouchBehaviour(): void {
  suppressRetargetedClicks();
  suppressScrollAfterLongPress();
  disableBrowserScrollFeatures();
}
