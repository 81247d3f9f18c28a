import { useRef } from 'react';

/**
 * Returns press handlers that pass `onPress` the value that `readValue` gave when the finger
 * landed. A screen reader's press has no touch, so the value is then read at the press.
 */
export function useTouchDownValue(
  readValue: () => number,
  onPress: (value: number) => void,
): { onPressIn: () => void; onPress: () => void } {
  const valueRef = useRef<number>(null);
  return {
    onPressIn: () => {
      valueRef.current = readValue();
    },
    onPress: () => {
      onPress(valueRef.current ?? readValue());
      valueRef.current = null;
    },
  };
}
