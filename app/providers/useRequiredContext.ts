import {useContext, type Context} from 'react';

/** Returns the value of `context`, and throws if no provider of it is above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      'Context value is null: the component is rendered outside the provider',
    );
  }
  return value;
}
