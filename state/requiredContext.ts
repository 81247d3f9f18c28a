import { type Context, createContext, useContext } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<T>(contextName: string): [Context<T | null>, () => T] {
  const RequiredContext = createContext<T | null>(null);
  function useRequiredContext(): T {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
