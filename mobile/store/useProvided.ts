import { type Context, useContext } from 'react';

/** The context's value. `needs` names what is missing when there is none. */
export function useProvided<Value>(
  context: Context<Value | null>,
  needs: string
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook needs ${needs}.`);
  return value;
}
