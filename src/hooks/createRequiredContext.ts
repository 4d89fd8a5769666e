import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside the context's provider. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  context.displayName = name;

  function useRequiredContext() {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`The ${name} context was read outside its provider`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
