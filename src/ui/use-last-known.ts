import { useState } from 'react';

/** The value, or once it has gone, the one that the screen opened with. A screen can then close after a deletion. */
export function useLastKnown<Value>(value: Value | undefined): Value | undefined {
  const [atMount] = useState(value);
  return value ?? atMount;
}
