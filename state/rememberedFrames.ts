// A scene's playhead position is a convenience rather than an edit, so storage failures are ignored.
import { parseInteger } from '@/domain/schemas/numberParsing';
import type { KeyValueStorage } from '@/services/services';

function getStorageKey(sceneId: string): string {
  return `playheadFrame/${sceneId}`;
}

export async function readRememberedFrame(
  storage: KeyValueStorage,
  sceneId: string,
): Promise<number> {
  const text = await storage.getItem(getStorageKey(sceneId)).catch(() => null);
  return parseInteger(text ?? '') || 1;
}

export function writeRememberedFrame(
  storage: KeyValueStorage,
  sceneId: string,
  frame: number,
): void {
  storage.setItem(getStorageKey(sceneId), String(frame)).catch(() => undefined);
}
