import { createFakeClock } from '@/test/fakes/fakeClock';

import { createScrollRequests } from './scrollRequests';
import { createScrollTracker } from './scrollTracker';

jest.useFakeTimers();

function requestOffsets(...offsets) {
  const screenReader = { isEnabled: () => false };
  const tracker = createScrollTracker({ clock: createFakeClock(), screenReader });
  const sendCommand = jest.fn();
  const { requestOffset, handleScroll } = createScrollRequests(tracker, sendCommand);
  for (const offset of offsets) requestOffset(offset);
  return { getOffset: tracker.offset$.peek, sendCommand, handleScroll };
}

it('records a requested offset before its event arrives', () => {
  expect(requestOffsets(1000).getOffset()).toBe(1000);
});

it('ignores the event of a request that a newer one has superseded', () => {
  const { getOffset, handleScroll } = requestOffsets(1000, 2000);

  handleScroll(1000.3);

  expect(getOffset()).toBe(2000);
});

it('records a scroll by the user while a request is pending', () => {
  const { getOffset, handleScroll } = requestOffsets(1000);

  handleScroll(40);

  expect(getOffset()).toBe(40);
});

it('sends a confirmed command only once', () => {
  const { sendCommand, handleScroll } = requestOffsets(1000);

  handleScroll(1000);
  jest.runAllTimers();

  expect(sendCommand).toHaveBeenCalledTimes(1);
});

it('retries an unconfirmed command once', () => {
  const { sendCommand } = requestOffsets(1000);

  jest.runAllTimers();

  expect(sendCommand.mock.calls).toEqual([[1000], [1000]]);
});

it('reverts to the reported offset if the retry is not confirmed either', () => {
  const { getOffset } = requestOffsets(1000);

  jest.runAllTimers();

  expect(getOffset()).toBe(0);
});
