import type { Emitter } from 'mitt';

import type { Database } from '@/lib/database/database';
import type { Lexicon } from '@/lib/lexicon/lexicon';
import type { Services } from '@/lib/services/services';

/** A group of stored data. Screens reload the topics that they show. */
export type DataTopic =
  | 'libraries'
  | 'documents'
  | 'threads'
  | 'settings'
  | 'plan'
  | 'telemetry'
  | 'cloudRequests'
  | 'drive';

export type AppEvents = {
  /** Emitted after the write has committed. `threads` includes their messages. */
  dataChanged: DataTopic;
  /** `progress` covers extraction and indexing together, from 0 to 1. */
  importProgressed: { documentId: string; progress: number };
  /** A library or document changed in a way that its drive copies must follow. */
  driveSourceChanged: undefined;
  /** An exception that no caller receives. `error` may quote user data, so it is never logged. */
  backgroundTaskFailed: { error: unknown; isDiskFull: boolean };
};

/** The first parameter of every operation in `lib/`. */
export interface AppContext {
  services: Services;
  database: Database;
  lexicon: Lexicon;
  events: Emitter<AppEvents>;
}
