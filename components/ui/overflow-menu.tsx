import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import Toast from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';
import { BORDER_WIDTH, formatHardShadow, RADIUS, SPACING } from '@/constants/theme';
import { TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useOverlay } from '@/hooks/use-overlay';

import { Icon } from './icon';
import { IconButton } from './icon-button';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface OverflowMenuProps {
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  actions: MenuAction[];
}

export function OverflowMenu({
  label,
  icon = 'more-vert',
  actions,
}: OverflowMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const button = <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />;
  // Each mounted Menu registers keyboard listeners, so list rows mount theirs on demand.
  if (!isOpen) return button;
  return <OpenMenu anchor={button} actions={actions} onDismiss={() => setIsOpen(false)} />;
}

export function createDeleteAction(onPress: () => void): MenuAction {
  return { label: 'Delete', icon: 'delete-outline', isDestructive: true, onPress };
}

interface OpenMenuProps {
  anchor: ReactElement;
  actions: MenuAction[];
  onDismiss: () => void;
}

function OpenMenu({ anchor, actions, onDismiss }: OpenMenuProps): ReactElement {
  const colors = useColors();
  useOverlay(onDismiss);
  // A toast is drawn above menus, and would cover an item.
  useEffect(() => Toast.hide(), []);

  function runAction(action: MenuAction): void {
    onDismiss();
    action.onPress();
  }

  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.text,
    boxShadow: formatHardShadow(colors.text),
  };
  return (
    <Menu
      visible
      mode="flat"
      anchor={anchor}
      anchorPosition="bottom"
      // In an edge-to-edge window the anchor's position already includes the status bar.
      statusBarHeight={0}
      onDismiss={onDismiss}
      contentStyle={[styles.menu, colorStyle]}
    >
      {actions.map((action) => {
        const color = action.isDestructive ? 'error' : 'text';
        return (
          <Menu.Item
            key={action.label}
            title={action.label}
            accessibilityLabel={action.label}
            titleStyle={[TEXT_STYLES.bodyStrong, { color: colors[color] }]}
            leadingIcon={() => <Icon name={action.icon} color={color} />}
            onPress={() => runAction(action)}
          />
        );
      })}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
    borderWidth: BORDER_WIDTH.regular,
    borderRadius: RADIUS.card,
  },
});
