import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PhonePdfPageView } from '@/platform/phone-pdf-page-view';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock('react-native-pdf', () => 'Pdf');

const PROPS = { fileUri: 'file:///a.pdf', pageNumber: 2, width: 300, height: 400, onError() {} };

test('draws only the requested page, at the requested size', () => {
  render(<PhonePdfPageView {...PROPS} />);

  expect(screen.UNSAFE_getByType(Pdf).props).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    page: 2,
    singlePage: true,
    spacing: 0,
    style: { width: 300, height: 400 },
  });
});

test.each([{ pageNumber: 3 }, { width: 600 }])('replaces the native view for %j', (changes) => {
  render(<PhonePdfPageView {...PROPS} />);
  const firstView = screen.UNSAFE_getByType(Pdf);

  screen.rerender(<PhonePdfPageView {...PROPS} {...changes} />);

  expect(screen.UNSAFE_getByType(Pdf) === firstView).toBe(false);
});

test('replaces the native view when its screen regains focus', () => {
  jest.mocked(useIsFocused).mockReturnValueOnce(false);
  render(<PhonePdfPageView {...PROPS} />);
  const coveredView = screen.UNSAFE_getByType(Pdf);

  screen.rerender(<PhonePdfPageView {...PROPS} />);

  expect(screen.UNSAFE_getByType(Pdf) === coveredView).toBe(false);
});

test('reports a load failure', () => {
  const onError = jest.fn();
  render(<PhonePdfPageView {...PROPS} onError={onError} />);

  screen.UNSAFE_getByType(Pdf).props.onError(new Error('Load failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
