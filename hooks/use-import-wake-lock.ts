import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';

import { useLibraries } from './use-libraries';

/** Keeps the screen on during imports and rebuilds, which stop when the app is suspended. */
export function useImportWakeLock(): void {
  const { wakeLock } = useServices();
  const isImporting = useLibraries().data?.some((library) => library.pendingDocumentCount > 0);
  useEffect(() => (isImporting ? wakeLock.acquireLock() : undefined), [isImporting, wakeLock]);
}
