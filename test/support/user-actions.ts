import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createIncomingTestFile, type TestFiles } from './import-test-files';
import type { TestApp } from './render-app';

type AccessibleName = string | RegExp;

export async function pressControl(role: string, name: AccessibleName) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

/** A double tap: both presses arrive before the screen re-renders. */
export function pressTwice(element: Parameters<typeof fireEvent.press>[0]) {
  return act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export async function chooseMenuItem(menuName: AccessibleName, itemName: string) {
  await pressButton(menuName);
  await pressControl('menuitem', itemName);
}

export async function enterText(fieldLabel: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(fieldLabel), text);
}

/** On the Documents tab: presses Import and picks `files`. */
export async function pickFiles(app: TestApp, files: TestFiles) {
  const incomingFiles = Object.entries(files).map((entry) => createIncomingTestFile(...entry));
  app.services.filePicker.pickFiles.mockResolvedValueOnce(incomingFiles);
  await pressButton(/^Import/);
}

/** From Libraries: opens the library that `renderApp({ files })` creates. */
export async function openLibrary() {
  await pressButton('Apartment');
  await screen.findByRole('tab', { name: 'Documents' });
}

/** From Libraries. */
export async function openNewThread() {
  await openLibrary();
  await pressButton('Ask');
  await screen.findByLabelText('Question');
}

export async function sendQuestion(question: string) {
  await enterText('Question', question);
  await pressButton('Send');
}

/** Sends `question` and waits until its answer is saved and shown. */
export async function askAndWait(question: string) {
  await sendQuestion(question);
  await waitForAnswer();
}

export async function waitForAnswer() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull());
  await screen.findByRole('button', { name: 'Send' });
}
