import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { AppText } from './app-text';
import { IconTile, type IconTileTone } from './icon-tile';
import { layoutStyles, Row } from './layout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: IconTileTone;
  titleVariant?: 'bodyStrong' | 'title';
  maxTitleLines?: number;
  trailing?: ReactNode;
}

/** An icon tile, two lines of text and a trailing element. Wrap it in a Card or a Touchable. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  titleVariant = 'bodyStrong',
  maxTitleLines,
  trailing,
}: ListRowProps): ReactElement {
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={layoutStyles.fill}>
        <AppText variant={titleVariant} numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Row>
  );
}
