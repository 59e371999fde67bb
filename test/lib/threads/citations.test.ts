import { deleteDocument } from '@/lib/importing/deletion';
import { rebuildIndex } from '@/lib/importing/rebuild-index';
import { getRunDetail } from '@/lib/threads/get-run-detail';
import { getAnswer, listMessages } from '@/lib/threads/list-messages';
import { createChat } from '@/test/lib/answering/create-chat';
import { LEASE, PARKING_RULES } from '@/test/lib/answering/test-documents';
import { findMarker } from '@/test/support/find-marker';
import { relaunchRuntime, waitUntilRuntimeIdle } from '@/test/support/library-runtime';

const FILES = { 'Lease.md': LEASE, 'Xylophone.md': PARKING_RULES };
const QUESTION = 'Where can guests park?';

it('keeps the first citation of a 20-answer thread after a rebuild and a restart', async () => {
  const { getAnswerTo, runtime, library } = await createChat(FILES);
  const { detail, ...expectedAnswer } = await getAnswerTo(QUESTION);
  for (let count = 1; count < 20; count++) await getAnswerTo('What is the late fee?');

  await rebuildIndex(runtime, library.id);
  await waitUntilRuntimeIdle(runtime);
  const relaunchedRuntime = await relaunchRuntime(runtime);

  expect(expectedAnswer.citations[0].source).not.toBeNull();
  expect(await getAnswer(relaunchedRuntime, expectedAnswer.id)).toEqual(expectedAnswer);
  expect(await getRunDetail(relaunchedRuntime, expectedAnswer.id)).toEqual(detail);
});

it('lists a 500-message thread in as many queries as a 2-message thread', async () => {
  const { submitQuestion, runtime, model, threadId } = await createChat(FILES);
  model.status = 'notSupported';
  await submitQuestion(QUESTION, { threadId: 'short' });
  for (let count = 0; count < 250; count++) await submitQuestion(QUESTION);
  const selectRows = jest.spyOn(runtime.database, 'selectRows');
  await listMessages(runtime, 'short');
  const expectedQueryCount = selectRows.mock.calls.length;
  selectRows.mockClear();

  const messages = await listMessages(runtime, threadId);

  expect(messages[499].text).toContain('Zanzibar');
  expect(selectRows).toHaveBeenCalledTimes(expectedQueryCount);
});

describe('after a cited document is deleted', () => {
  it('keeps what a model wrote, with a citation that has no source', async () => {
    const { getAnswerTo, runtime, documents } = await createChat(FILES);
    const { id, text } = await getAnswerTo(QUESTION);

    await deleteDocument(runtime, documents[1].id);

    expect(await getAnswer(runtime, id)).toMatchObject({
      text,
      citations: [{ label: 'S1', source: null }],
    });
    expect((await getRunDetail(runtime, id))?.passages[0]).toMatchObject({
      label: 'S1',
      source: null,
    });
  });

  it('shows "source deleted" in place of a quote', async () => {
    const { getAnswerTo, runtime, documents, model } = await createChat(FILES);
    model.status = 'notSupported';
    const { id } = await getAnswerTo(QUESTION);

    await deleteDocument(runtime, documents[1].id);

    expect((await getAnswer(runtime, id))?.text).toBe('(source deleted) [S1]');
  });

  it('has none of its text, headings or file name on disk', async () => {
    const { getAnswerTo, runtime, documents, model, rootDirectory } = await createChat(FILES);
    model.status = 'notSupported';
    const { detail } = await getAnswerTo(QUESTION);
    await getAnswerTo(QUESTION, { chosenPassage: detail.passages[0].source! });
    await getAnswerTo('Summarize this library');
    await getAnswerTo('Compare the parking');
    const markers = ['Zanzibar garage', 'Quokkaville', 'Xylophone.md'];
    const listFoundMarkers = () =>
      markers.filter((marker) => findMarker(rootDirectory, marker).length > 0);
    expect(listFoundMarkers()).toEqual(markers);

    await deleteDocument(runtime, documents[1].id);
    await waitUntilRuntimeIdle(runtime);

    expect(listFoundMarkers()).toEqual([]);
  });
});
