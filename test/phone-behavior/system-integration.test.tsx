import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderApp } from '@/test/support/render-app';
import { renderChat } from '@/test/support/render-chat';
import { registerCleanup } from '@/test/support/test-cleanup';
import { askAndWait, openLibrary, pressButton } from '@/test/support/user-actions';

import { listAncestors, listVisibleElements } from './element-queries';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

function isAboveKeyboard(element) {
  return listAncestors(element).some(
    ({ props }) => props.behavior === 'padding' && props.enabled !== false,
  );
}

/** Android's back button, or VoiceOver's escape gesture on iOS. */
function performSystemDismissal() {
  return Platform.OS === 'android'
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : fireEventAsync(screen.getByLabelText('Name'), 'accessibilityEscape');
}

function setFontScale(fontScale: number) {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 390, fontScale } });
  registerCleanup(() => Dimensions.set({ window }));
}

test('the gate uses the name of the platform’s own model', async () => {
  await renderApp({ isFirstLaunch: true, options: { modelStatus: 'disabled' } });

  expect(
    screen.getByText(Platform.OS === 'ios' ? /Apple Intelligence/ : /Gemini Nano/),
  ).toBeOnTheScreen();
});

test('the composer avoids the keyboard', async () => {
  await renderChat();

  expect(isAboveKeyboard(screen.getByLabelText('Question'))).toBe(true);
});

describe('a sheet', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('New library');
    await screen.findByLabelText('Name');
  });

  test('avoids the keyboard', () => {
    expect(isAboveKeyboard(screen.getByLabelText('Name'))).toBe(true);
  });

  test('hides the screen behind it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
  });

  test('closes on the system dismissal and leaves its screen open', async () => {
    await performSystemDismissal();

    expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

test('a menu hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressButton('Menu');

  await screen.findByRole('menuitem', { name: 'Settings' });
  expect(screen.queryByRole('button', { name: 'New library' })).toBeNull();
});

test('a button press plays a light haptic', async () => {
  await renderApp();
  jest.mocked(impactAsync).mockClear();

  await pressButton('New library');

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});

test('screens fade instead of sliding under Reduce Motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  registerCleanup(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  await renderApp();

  const screens = listVisibleElements(({ props }) => 'stackAnimation' in props);
  expect(screens.map(({ props }) => props.stackAnimation)).toEqual(['fade']);
});

test('a finished answer is announced with its badge', async () => {
  await renderChat();

  await askAndWait(TERMINATION_QUESTION);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining(`Verified. ${TERMINATION_CLAUSE}`),
  );
});

test('swipe to delete is also an accessibility action', async () => {
  await renderApp({ files: { 'Lease.txt': TERMINATION_CLAUSE } });
  await openLibrary();
  const row = await screen.findByRole('button', { name: 'Lease.txt' });

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

  expect(await screen.findByText('Delete this document?')).toBeOnTheScreen();
});

describe('at 200% text', () => {
  beforeEach(() => setFontScale(2));

  test('answer text is neither capped nor truncated', async () => {
    await renderChat();

    await askAndWait(TERMINATION_QUESTION);

    const limits = listAncestors(screen.getByText(TERMINATION_CLAUSE)).flatMap(
      ({ props }) => props.maxFontSizeMultiplier ?? props.numberOfLines ?? [],
    );
    expect(limits).toEqual([]);
  });

  test('a table repeats its column names on each row instead of narrowing its columns', async () => {
    await renderApp({ files: { 'Fees.csv': 'Fee,Amount,Due\nLate,$75,Day 6\nKey,$25,At once' } });
    await openLibrary();

    await pressButton('Fees.csv');

    expect(await screen.findAllByText('Amount')).toHaveLength(3);
  });
});
