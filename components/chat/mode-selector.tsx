import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, layoutStyles } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ANSWER_MODE_TEXT } from '@/constants/answer-modes';
import { SPACING } from '@/constants/theme';
import { MAX_CHROME_FONT_SCALE } from '@/constants/typography';
import { useThreadMode } from '@/hooks/use-answer-mode';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePlanUsage } from '@/hooks/use-plan-usage';
import { ANSWER_MODES } from '@/lib/threads/message';
import { selectThreadMode } from '@/stores/thread-mode-store';

export function ModeSelector({ threadId }: { threadId: string }): ReactElement {
  const navigation = useAppNavigation();
  const mode = useThreadMode(threadId);
  const remainingUses = usePlanUsage().data?.remainingMaximumUses ?? null;

  const segments = ANSWER_MODES.map((value) => {
    const isCapped = value === 'maximum' && remainingUses !== null;
    return {
      value,
      label: ANSWER_MODE_TEXT[value].label,
      detail: isCapped ? `${remainingUses} left` : undefined,
      isDisabled: isCapped && remainingUses === 0,
    };
  });

  const hintProps = {
    variant: 'caption',
    maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
    style: layoutStyles.centerText,
  } as const;
  return (
    <Column gap="xs">
      {remainingUses === 0 && mode === 'standard' ? (
        <Pressable
          role="link"
          hitSlop={{ top: SPACING.xl, bottom: SPACING.xs }}
          onPress={() => navigation.navigate('Plans', { reason: 'maximumLimit' })}
        >
          <AppText {...hintProps} color="primary">
            Maximum is back at midnight. See plans
          </AppText>
        </Pressable>
      ) : (
        <AppText {...hintProps} color="textMuted">
          {ANSWER_MODE_TEXT[mode].description}
        </AppText>
      )}
      <SegmentedControl
        label="Answer mode"
        segments={segments}
        selectedValue={mode}
        onSelect={(value) => selectThreadMode(threadId, value)}
      />
    </Column>
  );
}
