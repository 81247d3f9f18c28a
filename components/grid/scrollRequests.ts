import { OFFSET_TOLERANCE, type ScrollTracker } from './scrollTracker';

const RETRY_DELAY_MS = 50;
const SCROLL_EVENT_TIMEOUT_MS = 500;

interface ScrollRequests {
  /** Records `offset` at once, because its scroll event arrives at least a frame later. */
  requestOffset: (offset: number) => void;
  handleScroll: (offset: number) => void;
  cancelRequests: () => void;
}

/** Sends scroll commands, and reconciles `tracker` with the scroll events that confirm them. */
export function createScrollRequests(
  tracker: ScrollTracker,
  sendCommand: (offset: number) => void,
): ScrollRequests {
  let reportedOffset = 0;
  /** Requested offsets that no event has confirmed, oldest first. */
  let pendingOffsets: number[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelRequests(): void {
    clearTimeout(timeoutId);
    pendingOffsets = [];
  }

  function revertToReportedOffset(): void {
    cancelRequests();
    tracker.recordOffset(reportedOffset);
  }

  /** On a phone, a command can overtake a pending resize and be clamped, without any event. */
  function retryCommand(offset: number): void {
    timeoutId = setTimeout(revertToReportedOffset, SCROLL_EVENT_TIMEOUT_MS);
    sendCommand(offset);
  }

  function requestOffset(offset: number): void {
    if (offset === tracker.offset$.peek()) return;
    pendingOffsets.push(offset);
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => retryCommand(offset), RETRY_DELAY_MS);
    tracker.recordOffset(offset);
    sendCommand(offset);
  }

  function handleScroll(offset: number): void {
    reportedOffset = offset;
    const requestIndex = pendingOffsets.findLastIndex(
      (pendingOffset) => Math.abs(pendingOffset - offset) <= OFFSET_TOLERANCE,
    );
    pendingOffsets = pendingOffsets.slice(requestIndex + 1);
    if (pendingOffsets.length === 0) clearTimeout(timeoutId);
    const isSuperseded = requestIndex >= 0 && pendingOffsets.length > 0;
    if (!isSuperseded) tracker.recordOffset(offset);
  }

  return { requestOffset, handleScroll, cancelRequests };
}
