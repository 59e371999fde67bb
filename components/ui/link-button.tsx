import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { layoutStyles } from './layout';
import { Touchable, type TouchableProps } from './touchable';

interface LinkButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
}

/** A small upper-case text action, such as Details or Retry. */
export function LinkButton({
  label,
  color = 'primary',
  style,
  ...touchableProps
}: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[layoutStyles.row, style]} {...touchableProps}>
      <AppText variant="label" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}
