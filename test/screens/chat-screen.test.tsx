import { screen } from '@testing-library/react-native';

import { TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { pauseModel } from '@/test/support/pause-model';
import { renderChat } from '@/test/support/render-chat';
import {
  askAndWait,
  chooseMenuItem,
  enterText,
  pressButton,
  pressControl,
  pressTwice,
  sendQuestion,
  waitForAnswer,
} from '@/test/support/user-actions';

async function renderPausedAnswer() {
  const app = await renderChat();
  const model = pauseModel(app.services.localModel);
  await sendQuestion(TERMINATION_QUESTION);
  await screen.findByText('Writing on this phone');
  return { app, ...model };
}

async function reopenThread() {
  await pressControl('tab', 'Threads');
  await pressButton('Termination notice period');
}

describe('while answering', () => {
  test('streams text without incomplete markup', async () => {
    const { streamText } = await renderPausedAnswer();

    await streamText('Either party may terminate this Lease. [S');

    expect(await screen.findByText('Either party may terminate this Lease.')).toBeOnTheScreen();
    expect(screen.queryByText(/\[S/)).toBeNull();
  });

  test('does not re-render earlier answers as text streams', async () => {
    const app = await renderChat();
    await askAndWait('What is the monthly rent?');
    const { streamText } = pauseModel(app.services.localModel);
    await sendQuestion(TERMINATION_QUESTION);
    await screen.findByText('Writing on this phone');
    const { props } = screen.getByText('Verified');

    await streamText('Either party may terminate this Lease. [S');

    await screen.findByText('Either party may terminate this Lease.');
    expect(screen.getByText('Verified').props).toBe(props);
  });

  test('offers Retry after Stop', async () => {
    const { app } = await renderPausedAnswer();
    app.clock.advanceTime(1_000);
    await pressButton('Stop');
    await waitForAnswer();

    await pressButton('Retry');

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  test('holds the wake lock until the answer is saved', async () => {
    const { app, resumeModel } = await renderPausedAnswer();
    expect(app.services.wakeLock.lockCount).toBe(1);

    resumeModel();
    await waitForAnswer();

    expect(app.services.wakeLock.lockCount).toBe(0);
  });

  test('finishes the answer after the user leaves the screen', async () => {
    const { resumeModel } = await renderPausedAnswer();
    await pressButton('Back');

    resumeModel();
    await reopenThread();

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('runs once on a double tap of Send', async () => {
    await renderChat();
    await enterText('Question', TERMINATION_QUESTION);
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await pressTwice(sendButton);

    await screen.findByText('Verified');
    expect(screen.getAllByText(TERMINATION_QUESTION)).toHaveLength(1);
  });

  test('ignores the second tap of a double tap that lands on Stop', async () => {
    const { resumeModel } = await renderPausedAnswer();

    await pressButton('Stop');
    resumeModel();

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  test('keeps a question that exceeds the length limit', async () => {
    const question = 'rent '.repeat(900).trim();
    await renderChat();

    await sendQuestion(question);

    expect(await screen.findByText('That question is too long')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue(question)).toBeOnTheScreen();
  });

  test('restores the draft of a new thread after Back', async () => {
    await renderChat();
    await enterText('Question', 'When is');
    await pressButton('Back');

    await pressButton('Ask');

    expect(await screen.findByDisplayValue('When is')).toBeOnTheScreen();
  });

  test('inserts dictated text', async () => {
    const app = await renderChat();
    jest
      .spyOn(app.services.transcriber, 'transcribeMicrophone')
      .mockResolvedValue({ kind: 'success', value: 'When is rent due?' });

    await pressButton('Ask by voice');

    expect(await screen.findByDisplayValue('When is rent due?')).toBeOnTheScreen();
  });
});

describe('answer', () => {
  test('shows no failure message when Verified', async () => {
    await renderChat();

    await askAndWait(TERMINATION_QUESTION);

    expect(screen.getByText('Verified')).toBeOnTheScreen();
    expect(screen.queryByText(/isn’t backed|before you rely/)).toBeNull();
  });

  test('gives the reason for an unsupported sentence', async () => {
    const app = await renderChat();
    jest.spyOn(app.services.localModel, 'generateText').mockResolvedValueOnce({
      kind: 'success',
      value: `${TERMINATION_CLAUSE.replace('60', '90')} [S1]`,
    });

    await askAndWait(TERMINATION_QUESTION);

    expect(screen.getByText('Unverified')).toBeOnTheScreen();
    expect(screen.getByText(/“90 days” isn’t in the passage/)).toBeOnTheScreen();
  });

  test('shares with the file name and page', async () => {
    const app = await renderChat();
    await askAndWait(TERMINATION_QUESTION);

    await pressButton('Share answer');

    expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Lease\.pdf.+page 2/i),
    );
  });

  test('shows "source deleted" after its document is deleted', async () => {
    await renderChat();
    await askAndWait(TERMINATION_QUESTION);
    await pressButton('Back');
    await chooseMenuItem('Options for Lease.pdf', 'Delete');
    await pressButton('Delete document');

    await reopenThread();

    expect(await screen.findByText('source deleted')).toBeOnTheScreen();
  });

  test('flags weak support when it is about a passage chosen under an abstention', async () => {
    await renderChat({
      files: { 'Lease.txt': TERMINATION_CLAUSE },
      options: { modelStatus: 'notSupported' },
    });
    await askAndWait('Who won the 2018 World Cup?');
    await pressButton('Closest passages');

    await pressButton('Ask about this passage');

    expect(await screen.findByText(/^Weak support/)).toBeOnTheScreen();
  });
});
