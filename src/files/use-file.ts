import { useEffect, useState } from 'react';
import type { Shelf } from '@/src/device/files';
import { useIsOnline, useServices } from '@/src/store/hooks';
import type { FileId } from './shelves';
import { fetchFile } from './transfer';

interface Fetching {
  uri?: string;
  progress?: number;
  error?: unknown;
}

/** A file from this phone or else from the server. A failed download is tried again when the connection returns. */
export function useFile(shelf: Shelf, { key, mime }: FileId): Fetching & { retry(): void } {
  const services = useServices();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Fetching & { key?: string }>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (fetching: Fetching): void => {
      if (!signal.aborted) setState({ key, ...fetching });
    };
    fetchFile(services, shelf, { key, mime }, { signal, onProgress: (progress) => report({ progress }) }).then(
      (uri) => report({ uri }),
      (error) => report({ error }),
    );
    return () => controller.abort();
  }, [services, shelf, key, mime, attempt, isOnline]);

  function retry(): void {
    setState({});
    setAttempt(attempt + 1);
  }

  return state.key === key ? { ...state, retry } : { retry };
}
