import { configure } from '@testing-library/react-native';

import { installAppStateMock } from './change-app-state';

// The first test of a file also compiles the modules that load on demand.
configure({ asyncUtilTimeout: 20_000 });

// Real file and database I/O updates the screens at times that no `act` scope can cover. Tests
// wait for what they expect instead.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

beforeEach(installAppStateMock);
