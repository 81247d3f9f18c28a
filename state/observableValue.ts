import { observable, ObservableHint } from '@legendapp/state';

/** An observable immutable value. `get` is tracked by `useValue`; `peek` is not. */
export interface ReadonlyObservableValue<T> {
  get: () => T;
  peek: () => T;
  /** Returns the function that removes `listener`. */
  onChange: (listener: (value: T) => void) => () => void;
}

export interface ObservableValue<T> extends ReadonlyObservableValue<T> {
  set: (value: T) => void;
}

/**
 * Holds `initialValue` inside an opaque object, so that Legend State compares it by reference. It
 * would otherwise traverse every record on each `set`, even in an opaque array.
 */
export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const holder$ = observable(ObservableHint.opaque<{ value: unknown }>({ value: initialValue }));
  let currentValue = initialValue;
  return {
    get: () => holder$.get().value as T,
    peek: () => currentValue,
    set: (value) => {
      if (value === currentValue) return;
      currentValue = value;
      holder$.set(ObservableHint.opaque({ value }));
    },
    onChange: (listener) => holder$.onChange(() => listener(currentValue)),
  };
}
