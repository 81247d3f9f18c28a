import round from 'lodash/round';

import { formatCount } from '@/domain/text';

/** `(8, 24)` → `8 frames · 0.33 s` */
export function formatLength(frameCount: number, fps: number): string {
  return `${formatCount(frameCount, 'frame')} · ${round(frameCount / fps, 2)} s`;
}
