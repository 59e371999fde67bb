import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStandInOptionsStore } from './stand-ins/stand-in-options';

const DEV_OPTIONS_KEY = 'dev.standInOptions';

// About the 27 tokens a second of the system model.
const REALISTIC_WORD_DELAY_MS = 40;

/** The stand-in state of the running dev app. */
export const devOptions = createStandInOptionsStore({ wordDelayMs: REALISTIC_WORD_DELAY_MS });

/** Restores the options of the previous run, and saves every later change. */
export async function loadDevOptions(): Promise<void> {
  devOptions.setState(JSON.parse((await AsyncStorage.getItem(DEV_OPTIONS_KEY)) ?? '{}'));
  devOptions.subscribe(
    (options) => void AsyncStorage.setItem(DEV_OPTIONS_KEY, JSON.stringify(options)),
  );
}
