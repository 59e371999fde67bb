import { phone } from '@/test/platform/mocks/mock-phone';

import { createPhoneNetworkMonitor } from '@/platform/phone-network-monitor';

test('turns the reachability probe off before any query', () => {
  createPhoneNetworkMonitor();

  const [[configuration]] = phone.netInfo.configure.mock.calls;
  expect(configuration.reachabilityShouldRun()).toBe(false);
  expect(phone.netInfo.refresh).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('maps isConnected %s to %s, ignoring isInternetReachable', async (isConnected, expected) => {
  phone.netInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createPhoneNetworkMonitor().isOnline()).toBe(expected);
});
