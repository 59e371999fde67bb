import { phone } from '@/test/platform/mocks/mock-phone';

import { createPhoneWakeLock } from '@/platform/phone-wake-lock';
import { waitUntil } from '@/test/support/wait-until';

test('releasing one of two locks leaves the other active', async () => {
  const { activateKeepAwakeAsync, deactivateKeepAwake } = phone.keepAwake;
  const wakeLock = createPhoneWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();
  await waitUntil(() => deactivateKeepAwake.mock.lastCall);

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
