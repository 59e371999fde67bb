import type { AppContext } from '@/lib/runtime/app-context';

/** A library's counts and index state derive from its documents, so both topics change. */
export function emitDocumentChange(context: AppContext): void {
  context.events.emit('dataChanged', 'documents');
  context.events.emit('dataChanged', 'libraries');
}
