import type { ServerParts } from '@halewise/server/parts';

export function startDemoCrew(_parts: ServerParts): () => void {
  return () => undefined;
}
