import { observable } from '@legendapp/state';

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
 * Values are compared by reference. Legend State observes only a version number, because it would
 * traverse every record of an observed value on each `set`, even in an opaque array.
 */
export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const version$ = observable(0);
  let currentValue = initialValue;
  return {
    get: () => {
      version$.get();
      return currentValue;
    },
    peek: () => currentValue,
    set: (value) => {
      if (value === currentValue) return;
      currentValue = value;
      version$.set((version) => version + 1);
    },
    onChange: (listener) => version$.onChange(() => listener(currentValue)),
  };
}
