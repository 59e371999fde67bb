import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { Column, layoutStyles } from './layout';

interface HeroProps {
  /** `logo` draws the Ibid mark. */
  icon?: IconName | 'logo';
  accent?: ColorName;
  title: string;
  titleVariant?: 'hero' | 'screenTitle';
  message: string;
}

/** The opening block of a welcome, empty or error state. */
export function Hero({
  icon,
  accent = 'brand',
  title,
  titleVariant = 'screenTitle',
  message,
}: HeroProps): ReactElement {
  return (
    <Column style={styles.hero}>
      {icon && (
        <Card aria-hidden accent={accent} style={[layoutStyles.center, styles.emblem]}>
          {icon === 'logo' ? <LogoGlyph /> : <Icon name={icon} size={48} />}
        </Card>
      )}
      <AppText role="heading" variant={titleVariant}>
        {title}
      </AppText>
      <AppText variant="reading" color="textMuted">
        {message}
      </AppText>
    </Column>
  );
}

function LogoGlyph(): ReactElement {
  return (
    <AppText variant="figure" allowFontScaling={false} style={styles.logo}>
      [
      <AppText variant="figure" color="brand" allowFontScaling={false} style={styles.logo}>
        i
      </AppText>
      ]
    </AppText>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.xl },
  emblem: { width: 88, height: 88, padding: 0, borderWidth: 4, marginBottom: SPACING.lg },
  logo: { fontSize: 46, lineHeight: 56, marginTop: -SPACING.sm },
});
