import { within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { createLeaseFiles } from '@/test/fixtures/lease';
import { renderApp } from '@/test/support/render-app';

import { listAncestors, listVisibleElements } from './element-queries';
import { SCREEN_VISITS } from './screen-visits';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function listPressables() {
  return listVisibleElements((element) => element.type === 'View' && 'onClick' in element.props);
}

function getTouchHeight(pressable) {
  const styles = pressable
    .findAll((element) => element.type === 'View')
    .map((element) => StyleSheet.flatten(element.props.style) ?? {});
  const contentHeight = Math.max(...styles.map((style) => style.minHeight ?? style.height ?? 0));
  return contentHeight + 2 * (pressable.props.hitSlop ?? 0);
}

function getAccessibleName(pressable) {
  return (
    pressable.props.accessibilityLabel ?? within(pressable).queryAllByText(/\w/)[0]?.props.children
  );
}

describe.each(SCREEN_VISITS)('%s', (_screenName, openScreen) => {
  beforeEach(async () => {
    jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
    await renderApp({ files: await createLeaseFiles() });
    await openScreen();
  });

  test('every control has a role, a name and the minimum touch height', () => {
    const controls = listPressables().map((pressable) => ({
      role: pressable.props.role ?? pressable.props.accessibilityRole,
      name: getAccessibleName(pressable),
      touchHeight: getTouchHeight(pressable),
    }));

    expect(controls).not.toEqual([]);
    expect(
      controls.filter(
        ({ role, name, touchHeight }) => !role || !name || touchHeight < MIN_TOUCH_SIZE,
      ),
    ).toEqual([]);
  });

  test('every control is inside the safe area, which is applied once', () => {
    const insetCounts = listPressables().map(
      (pressable) =>
        listAncestors(pressable)
          .map((ancestor) => StyleSheet.flatten(ancestor.props.style))
          .filter(
            (style) => style?.paddingTop === INSETS.top && style?.paddingBottom === INSETS.bottom,
          ).length,
    );

    expect(new Set(insetCounts)).toEqual(new Set([1]));
  });
});
