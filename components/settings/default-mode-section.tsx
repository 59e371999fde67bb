import type { ReactElement } from 'react';

import { ANSWER_MODE_TEXT } from '@/constants/answer-modes';
import { usePlanUsage } from '@/hooks/use-plan-usage';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { ANSWER_MODES, type AnswerMode } from '@/lib/threads/message';

import { ChoiceSection } from './choice-section';

const MODE_SEGMENTS = ANSWER_MODES.map((mode) => ({
  value: mode,
  label: ANSWER_MODE_TEXT[mode].label,
}));

export function DefaultModeSection({ defaultMode }: { defaultMode: AnswerMode }): ReactElement {
  const updateSettings = useUpdateSettings();
  const maxDailyUses = usePlanUsage().data?.limits.maxDailyMaximumUses ?? Infinity;
  const { description } = ANSWER_MODE_TEXT[defaultMode];
  const isCapped = defaultMode === 'maximum' && maxDailyUses !== Infinity;
  return (
    <ChoiceSection
      label="Default mode"
      segments={MODE_SEGMENTS}
      selectedValue={defaultMode}
      description={isCapped ? `${description} Free includes ${maxDailyUses} a day.` : description}
      onSelect={(mode) => updateSettings({ defaultMode: mode })}
    />
  );
}
