import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from '@/scripts/support/app-driver';

// react-native-web logs these about props that libraries pass, which are valid on a phone.
const LIBRARY_WARNING =
  /`useNativeDriver` is not supported|style props are deprecated|props\.pointerEvents is deprecated/;

/** Provides `app`, and fails a flow in which the app logs an error or a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, provideFixture) {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });

    await provideFixture(new AppDriver(page));

    expect(messages.filter((message) => !LIBRARY_WARNING.test(message))).toEqual([]);
  },
});
