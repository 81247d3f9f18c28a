import type { Clock } from '@/services/services';

export const clock: Clock = {
  getDate: () => new Date(),
  getMonotonicTime: () => performance.now(),
  requestFrame: (callback) => requestAnimationFrame(callback),
  cancelFrame: (requestId) => cancelAnimationFrame(requestId),
};
