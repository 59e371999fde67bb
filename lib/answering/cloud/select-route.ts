import type { CloudAvailability } from '@/lib/services/cloud-writer';
import type { Settings } from '@/lib/settings/settings';
import type { AnswerMode } from '@/lib/threads/message';

export interface RouteFacts {
  mode: AnswerMode;
  /** The prompt and its output exceed the on-device model's window. */
  isOverWindow: boolean;
  /** False for a question that came from a link. */
  canRequestConsent: boolean;
  cloudPolicy: Settings['cloudPolicy'];
  availability: CloudAvailability;
  isOnline: boolean;
  hasThreadApproval: boolean;
}

export type RouteDecision =
  /** `obstacle` is set when only a passing condition kept the cloud from being offered. */
  | { kind: 'onDevice'; obstacle: 'offline' | 'quotaReached' | null }
  | { kind: 'requestConsent' }
  | { kind: 'cloud' };

/** The only place that decides whether text may leave the phone. */
export function selectRoute(facts: RouteFacts): RouteDecision {
  const isCloudAllowed =
    facts.mode !== 'standard' &&
    facts.isOverWindow &&
    facts.canRequestConsent &&
    facts.cloudPolicy === 'ask' &&
    facts.availability !== 'unsupported';
  if (!isCloudAllowed) return { kind: 'onDevice', obstacle: null };
  if (!facts.isOnline) return { kind: 'onDevice', obstacle: 'offline' };
  if (facts.availability === 'quotaReached') return { kind: 'onDevice', obstacle: 'quotaReached' };
  return { kind: facts.hasThreadApproval ? 'cloud' : 'requestConsent' };
}
