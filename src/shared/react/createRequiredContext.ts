import { createContext, useContext } from "react";

/** Returns a provider and a hook that throws when it is called outside that provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  Context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`The ${name} context has no provider`);
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
