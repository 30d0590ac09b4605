import { useContext, type Context } from 'react';

/** Reads one of the contexts that OverlayProvider supplies. */
export function useOverlayContext<Value>(
  context: Context<Value | undefined>,
): Value {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(
      'context is undefined: the component has no OverlayProvider ancestor',
    );
  }
  return value;
}
