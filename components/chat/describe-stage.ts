import type { BadgeProps } from '@/components/ui/badge';
import type { AnswerProgress } from '@/lib/answering/question-request';

const STAGE_BADGES: Record<AnswerProgress['stage'], BadgeProps> = {
  searching: { label: 'Searching your files', tone: 'primary', icon: 'search' },
  splitting: { label: 'Splitting the question', tone: 'primary', icon: 'call-split' },
  reading: { label: 'Reading', tone: 'primary', icon: 'menu-book' },
  awaitingConsent: { label: 'Waiting for your choice', tone: 'cloud', icon: 'cloud' },
  writing: { label: 'Writing on this phone', tone: 'primary', icon: 'edit' },
  verifying: { label: 'Checking each sentence', tone: 'primary', icon: 'verified-user' },
};

const CLOUD_WRITING_BADGE: BadgeProps = {
  label: 'Writing in the private cloud',
  tone: 'cloud',
  icon: 'cloud',
};

/** A run that has reported no progress yet is searching. */
export function describeStage(progress: AnswerProgress | null | undefined): BadgeProps {
  if (!progress) return STAGE_BADGES.searching;
  const { stage, route, reading } = progress;
  if (stage === 'writing' && route === 'cloud') return CLOUD_WRITING_BADGE;
  if (!reading || stage === 'verifying') return STAGE_BADGES[stage];
  return {
    ...STAGE_BADGES.reading,
    label: `Reading ${reading.batchNumber} of ${reading.batchCount}`,
  };
}
