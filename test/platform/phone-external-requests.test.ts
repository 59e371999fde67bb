import { phone } from '@/test/platform/mocks/mock-phone';

import { androidIncomingFiles } from '@/platform/files/android-incoming-files';
import { createPhoneExternalRequests } from '@/platform/phone-external-requests';
import { waitUntil } from '@/test/support/wait-until';

const LINK = 'ibid://ask?q=What%20is%20the%20rent';

function subscribeToRequests() {
  const listener = jest.fn();
  const source = createPhoneExternalRequests(androidIncomingFiles);
  return { listener, unsubscribe: source.subscribeToRequests(listener) };
}

test('delivers the link that launched the app', () => {
  phone.linking.receiveUrl(LINK);

  expect(subscribeToRequests().listener.mock.calls).toEqual([[{ kind: 'link', url: LINK }]]);
});

test('delivers the same link each time it is opened', () => {
  const { listener } = subscribeToRequests();

  phone.linking.receiveUrl(LINK);
  phone.linking.receiveUrl(LINK);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('does not repeat a delivered link for the next subscription', () => {
  const { unsubscribe } = subscribeToRequests();
  phone.linking.receiveUrl(LINK);
  unsubscribe();

  expect(subscribeToRequests().listener).not.toHaveBeenCalled();
});

test('delivers a link that arrives between two subscriptions to the second', () => {
  subscribeToRequests().unsubscribe();
  phone.linking.receiveUrl(LINK);

  expect(subscribeToRequests().listener).toHaveBeenCalledTimes(1);
});

test.each([
  'exp+ibid://expo-development-client/?url=localhost',
  'ibid://expo-development-client/?url=localhost',
  'file:///data/data/app.ibid/files/database/ibid.db',
  'content://app.ibid.SharingFileProvider/expo_files/database/ibid.db',
])('ignores the URL %s', (url) => {
  phone.linking.receiveUrl(url);

  expect(subscribeToRequests().listener).not.toHaveBeenCalled();
});

test('delivers shared files as one request', async () => {
  const { listener } = subscribeToRequests();
  const uris = ['a.pdf', 'b.pdf'].map((name) =>
    phone.contentResolver.addDocument(name, 'application/pdf'),
  );

  phone.shareIntent.receiveUris(uris);
  await waitUntil(() => listener.mock.lastCall);

  expect(listener.mock.calls).toMatchObject([
    [{ kind: 'sharedFiles', files: [{ fileName: 'a.pdf' }, { fileName: 'b.pdf' }] }],
  ]);
});
