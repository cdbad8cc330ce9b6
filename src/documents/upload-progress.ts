import { useSyncExternalStore } from 'react';

// Kept out of the store, because every change there would also be looked at by each feature's notifications.
let underWay: { documentId: string; progress: number } | null = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function reportUpload(upload: typeof underWay): void {
  underWay = upload;
  listeners.forEach((listener) => listener());
}

/** From 0 to 1 while this document's files are going up, and null otherwise. */
export function useUploadProgress(documentId: string): number | null {
  return useSyncExternalStore(subscribe, () => (underWay?.documentId === documentId ? underWay.progress : null));
}
