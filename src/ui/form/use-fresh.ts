import { useState } from 'react';
import type { QueryState } from '../QueryView';

/** Holds back an answer cached before this screen opened: a form filled from it could undo a colleague's edit. */
export function useFresh<Data>(query: QueryState<Data> & { fulfilledTimeStamp?: number }): QueryState<Data> {
  const [cachedAt] = useState(query.fulfilledTimeStamp);
  return query.fulfilledTimeStamp === cachedAt ? { ...query, data: undefined, currentData: undefined } : query;
}
