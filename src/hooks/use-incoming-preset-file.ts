import { useEffect, useState } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { type ImportResult, openPresetFile } from '@/services/files/read-preset-file';

/** Reads and validates the file at `uri`. Returns `null` until that finishes. */
export function useIncomingPresetFile(uri: string): ImportResult | null {
  const { files } = useRuntime().services;
  const [resultByUri, setResultByUri] = useState(new Map<string, ImportResult>());

  useEffect(() => {
    void openPresetFile(files, uri).then((result) => setResultByUri((results) => new Map(results).set(uri, result)));
  }, [files, uri]);

  return resultByUri.get(uri) ?? null;
}
