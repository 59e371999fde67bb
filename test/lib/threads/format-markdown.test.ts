import { formatLocation } from '@/lib/threads/format-location';
import { formatAnswerWithSources, formatThreadMarkdown } from '@/lib/threads/format-markdown';
import { listMessages } from '@/lib/threads/list-messages';
import { getThread } from '@/lib/threads/thread-operations';
import { createLeaseFiles, TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { createChat } from '@/test/lib/answering/create-chat';

async function exportThread(questions: string[]) {
  const { getAnswerTo, runtime, threadId } = await createChat(await createLeaseFiles());
  for (const question of questions) await getAnswerTo(question);
  const thread = await getThread(runtime, threadId);
  return formatThreadMarkdown(thread!, await listMessages(runtime, threadId));
}

it.each([
  [{ format: 'pdf', page: 7, heading: 'Rent' }, 'Page 7'],
  [{ format: 'pptx', page: 4 }, 'Slide 4'],
  [{ format: 'audio', startSec: 252.9 }, '04:12'],
  [{ format: 'video', startSec: 4890 }, '1:21:30'],
  [{ format: 'image', page: 1 }, 'Image'],
  [{ format: 'docx', heading: 'Parking' }, 'Parking'],
  [{ format: 'text' }, ''],
] as const)('formats the location %j as %j', (fields, expectedText) => {
  const source = { page: null, startSec: null, endSec: null, heading: null, ...fields };

  expect(formatLocation(source)).toBe(expectedText);
});

describe('formatAnswerWithSources', () => {
  it('includes the file name and page of each source', async () => {
    const { getAnswerTo } = await createChat(await createLeaseFiles());

    expect(formatAnswerWithSources(await getAnswerTo(TERMINATION_QUESTION))).toBe(
      `${TERMINATION_CLAUSE} [S1]\n\nSources\n[S1] Lease.pdf, Page 2`,
    );
  });

  it('names an unsupported sentence', async () => {
    const { getAnswerTo, model } = await createChat();
    model.queueReplies('answer', 'The late fee is $973.00. [S1]');

    expect(formatAnswerWithSources(await getAnswerTo('What is the late fee?'))).toContain(
      'Not backed by its source: The late fee is $973.00.',
    );
  });
});

describe('formatThreadMarkdown', () => {
  it('writes each question with its answer, badge and sources', async () => {
    const markdown = await exportThread([TERMINATION_QUESTION, 'Who won the World Cup?']);

    expect(markdown.split('\n\n')).toEqual([
      '# Termination notice period',
      `## ${TERMINATION_QUESTION}`,
      `${TERMINATION_CLAUSE} [S1]`,
      '_Verified_',
      '- [S1] Lease.pdf, Page 2',
      '## Who won the World Cup?',
      "Your files don't cover this\n",
    ]);
  });

  it('keeps Markdown and HTML in a question as text', async () => {
    expect(await exportThread(['<b>2**16 ![a](b.png)'])).toContain(
      String.raw`## \<b>2\*\*16 ![a]\(b.png)`,
    );
  });
});
