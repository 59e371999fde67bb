import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
