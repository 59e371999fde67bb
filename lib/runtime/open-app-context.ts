import mitt from 'mitt';

import { openDatabase } from '@/lib/database/open-database';
import { openLexicon } from '@/lib/lexicon/lexicon';
import type { Services } from '@/lib/services/services';

import type { AppContext, AppEvents } from './app-context';

/** Opens both databases without starting any background work. */
export async function openAppContext(services: Services): Promise<AppContext> {
  const database = await openDatabase(services.sqliteDriver);
  try {
    const lexicon = await openLexicon(services.sqliteDriver);
    return { services, database, lexicon, events: mitt<AppEvents>() };
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

export async function closeAppContext(context: AppContext): Promise<void> {
  await context.database.closeConnection();
  await context.lexicon.closeConnection();
}
