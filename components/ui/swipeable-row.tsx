import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { Column, layoutStyles } from './layout';
import { createDeleteAction, OverflowMenu, type MenuAction } from './overflow-menu';
import { Touchable } from './touchable';

interface SwipeableRowProps {
  /** Resets the swipe position when a list recycles the row for another item. */
  itemId: string;
  itemName: string;
  /** Listed before Delete, in the menu and as accessibility actions. */
  actions: MenuAction[];
  onPress: () => void;
  onDelete: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A list card with a menu, which reveals Delete when swiped to the left. */
export function SwipeableRow({
  itemId,
  itemName,
  actions,
  onPress,
  onDelete,
  footer,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const allActions = [...actions, createDeleteAction(onDelete)];

  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [itemId]);

  // A press on a row that is swiped open only closes it.
  function handlePress(): void {
    if (!isSwipedRef.current) onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <DeleteAction swipeable={swipeable} onDelete={onDelete} />
      )}
    >
      <Card style={styles.card}>
        <View style={layoutStyles.row}>
          <Touchable
            accessibilityActions={allActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              allActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            onPress={handlePress}
            style={styles.content}
          >
            {children}
          </Touchable>
          <OverflowMenu label={`Options for ${itemName}`} actions={allActions} />
        </View>
        {footer && <Column style={styles.footer}>{footer}</Column>}
      </Card>
    </ReanimatedSwipeable>
  );
}

interface DeleteActionProps {
  swipeable: SwipeableMethods;
  onDelete: () => void;
}

/** Hidden from screen readers, which reach Delete through the row's accessibility actions. */
function DeleteAction({ swipeable, onDelete }: DeleteActionProps): ReactElement {
  const colors = useColors();

  function handlePress(): void {
    swipeable.close();
    onDelete();
  }

  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={handlePress}
      style={[layoutStyles.center, styles.deleteAction, { backgroundColor: colors.error }]}
    >
      <Icon name="delete-outline" color="onPrimary" />
      <AppText variant="label" color="onPrimary">
        Delete
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  content: { flex: 1, padding: SPACING.md, paddingRight: 0 },
  footer: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  deleteAction: {
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});
