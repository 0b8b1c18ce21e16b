import { type Context, createContext, useContext } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside the context's provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  RequiredContext.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
