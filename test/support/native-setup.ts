import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

// The first test of a file also compiles the modules that load on demand.
configure({ asyncUtilTimeout: 30_000 });

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  AppState.currentState = 'active';
});
