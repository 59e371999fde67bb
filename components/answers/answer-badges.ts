import type { BadgeProps } from '@/components/ui/badge';
import { VERIFICATION_LABELS } from '@/constants/answer-labels';
import type { RetrievalQuality } from '@/lib/retrieval/passage';
import type { Route } from '@/lib/threads/message';
import type { VerificationStatus } from '@/lib/verification/sentence-check';

export const VERIFICATION_BADGES: Record<VerificationStatus, BadgeProps> = {
  verified: { label: VERIFICATION_LABELS.verified, tone: 'success', icon: 'verified-user' },
  unverified: { label: VERIFICATION_LABELS.unverified, tone: 'warning', icon: 'gpp-maybe' },
  notChecked: { label: VERIFICATION_LABELS.notChecked, tone: 'neutral', icon: 'remove-moderator' },
};

export const ROUTE_BADGES: Record<Route, BadgeProps> = {
  onDevice: { label: 'On device', tone: 'neutral', icon: 'smartphone' },
  cloud: { label: 'Private cloud', tone: 'cloud', icon: 'cloud' },
  none: { label: 'No model used', tone: 'neutral', icon: 'search' },
};

export const QUOTED_BADGE: BadgeProps = { label: 'Quoted', tone: 'neutral', icon: 'format-quote' };

export const RETRIEVAL_QUALITY_BADGES: Record<RetrievalQuality, BadgeProps> = {
  strong: { label: 'Strong', tone: 'primary', icon: 'signal-cellular-alt' },
  weak: { label: 'Weak', tone: 'warning', icon: 'signal-cellular-alt-2-bar' },
  none: { label: 'None', tone: 'neutral', icon: 'search-off' },
};
