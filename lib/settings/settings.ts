import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { AppContext } from '@/lib/runtime/app-context';
import { ANSWER_MODES } from '@/lib/threads/message';

import { readStoredJson } from './read-stored-json';

const SETTINGS_KEY = 'settings';

// `catch` gives each field its own default, so one invalid value does not reset the others.
const settingsSchema = z.object({
  telemetryOn: z.boolean().catch(false),
  defaultMode: z.enum(ANSWER_MODES).catch('standard'),
  cloudPolicy: z.enum(['ask', 'never']).catch('ask'),
  /** The model status that the capability gate showed last. Null before the first launch. */
  acknowledgedModelStatus: z
    .enum(['ready', 'notSupported', 'disabled', 'downloading'])
    .nullable()
    .catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export type CloudPolicy = Settings['cloudPolicy'];

// Reads take the mutex too, so a read never returns a value that an earlier update replaces.
const mutex = new Mutex();

export function getSettings(context: AppContext): Promise<Settings> {
  return mutex.runExclusive(() => readSettings(context));
}

export async function updateSettings(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  await mutex.runExclusive(async () => {
    const settings = { ...(await readSettings(context)), ...changes };
    await context.services.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
  });
  context.events.emit('dataChanged', 'settings');
}

/** Keeps `acknowledgedModelStatus`, which describes the phone and is not a preference. */
export async function resetSettings(context: AppContext): Promise<void> {
  const { acknowledgedModelStatus } = await getSettings(context);
  await updateSettings(context, settingsSchema.parse({ acknowledgedModelStatus }));
}

async function readSettings({ services }: AppContext): Promise<Settings> {
  const settings = await readStoredJson(services.keyValueStore, SETTINGS_KEY, settingsSchema);
  return settings ?? settingsSchema.parse({});
}
