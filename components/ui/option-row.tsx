import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';

import { Card } from './card';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const INDICATOR_ICONS = {
  radio: { selected: 'radio-button-checked', unselected: 'radio-button-unchecked' },
  checkbox: { selected: 'check-box', unselected: 'check-box-outline-blank' },
} satisfies Record<string, Record<string, IconName>>;

interface OptionRowProps extends ListRowProps {
  role: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

/** A selectable card. `trailing` replaces the radio button or checkbox. */
export function OptionRow({
  role,
  isSelected,
  onPress,
  trailing,
  ...rowProps
}: OptionRowProps): ReactElement {
  const colors = useColors();
  const indicator = isSelected ? (
    <Icon name={INDICATOR_ICONS[role].selected} color="primary" />
  ) : (
    <Icon name={INDICATOR_ICONS[role].unselected} color="textMuted" />
  );
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && { borderColor: colors.brand, backgroundColor: colors.primaryContainer }}
    >
      <ListRow {...rowProps} trailing={trailing ?? indicator} />
    </Card>
  );
}
