import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { MAX_CHROME_FONT_SCALE } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { layoutStyles } from './layout';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` is for screens that slide up from the bottom. */
  dismissal?: 'back' | 'close';
  actions?: ReactNode;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  dismissal = 'back',
  actions,
  children,
}: HeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={dismissal === 'back' ? 'arrow-back' : 'close'}
        label={dismissal === 'back' ? 'Back' : 'Close'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {children}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </HeaderBar>
  );
}

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layoutStyles.row, styles.bar]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The horizontal padding aligns a 24 pt icon in a 44 pt button with the 16 pt screen margin.
  bar: { minHeight: 56, paddingHorizontal: 6, justifyContent: 'space-between' },
  titles: { flex: 1, paddingHorizontal: SPACING.xs },
});
