import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Replaces the chevron. It is a sibling of the row's button, so screen readers reach both. */
  control?: ReactNode;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  title,
  subtitle,
  control,
  onPress,
}: SettingsRowProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  return (
    <Row>
      <Touchable aria-label={`${title}, ${subtitle}`} style={layoutStyles.fill} onPress={onPress}>
        <ListRow
          icon={isCompactLayout ? undefined : icon}
          title={title}
          subtitle={subtitle}
          trailing={!control && <Icon name="chevron-right" color="textMuted" />}
        />
      </Touchable>
      {control}
    </Row>
  );
}
