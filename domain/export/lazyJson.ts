import type { LazyText } from './lazyText';

/** A long JSON array that is computed one batch at a time. No batch may be empty. */
export class BatchedArray {
  constructor(readonly batches: readonly (() => readonly unknown[])[]) {}
}

function joinMembers(members: readonly LazyText[]): LazyText {
  return members.flatMap((member, index) => (index === 0 ? member : [',', ...member]));
}

/** Like `JSON.stringify`, but writes each `BatchedArray` lazily. `value` holds no `undefined`. */
export function serializeJson(value: unknown): LazyText {
  if (value instanceof BatchedArray) {
    const batches = value.batches.map((getBatch) => [
      () => JSON.stringify(getBatch()).slice(1, -1),
    ]);
    return ['[', ...joinMembers(batches), ']'];
  }
  if (Array.isArray(value)) return ['[', ...joinMembers(value.map(serializeJson)), ']'];
  if (typeof value !== 'object' || value === null) return [JSON.stringify(value)];
  const fields = Object.entries(value).map(([key, fieldValue]) => [
    `${JSON.stringify(key)}:`,
    ...serializeJson(fieldValue),
  ]);
  return ['{', ...joinMembers(fields), '}'];
}
