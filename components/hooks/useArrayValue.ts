import { useValue } from '@legendapp/state/react';
import { useRef } from 'react';

/** Like `useValue` for a selector that builds a new array: renders only when an element changes. */
export function useArrayValue<T>(selectArray: () => readonly T[]): readonly T[] {
  const arrayRef = useRef<readonly T[]>([]);
  return useValue(() => {
    const previous = arrayRef.current;
    const next = selectArray();
    if (next.length !== previous.length || next.some((item, index) => item !== previous[index]))
      arrayRef.current = next;
    return arrayRef.current;
  });
}
