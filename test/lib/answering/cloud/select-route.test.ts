import {
  selectRoute,
  type RouteDecision,
  type RouteFacts,
} from '@/lib/answering/cloud/select-route';

const ELIGIBLE_FACTS: RouteFacts = {
  mode: 'deepThink',
  isOverWindow: true,
  canRequestConsent: true,
  cloudPolicy: 'ask',
  availability: 'available',
  isOnline: true,
  hasThreadApproval: false,
};

const ON_DEVICE: RouteDecision = { kind: 'onDevice', obstacle: null };

const BLOCKERS: [Partial<RouteFacts>, RouteDecision][] = [
  [{ mode: 'standard' }, ON_DEVICE],
  [{ isOverWindow: false }, ON_DEVICE],
  [{ canRequestConsent: false }, ON_DEVICE],
  [{ cloudPolicy: 'never' }, ON_DEVICE],
  [{ cloudPolicy: 'never', isOnline: false }, ON_DEVICE],
  [{ availability: 'unsupported' }, ON_DEVICE],
  [{ availability: 'quotaReached' }, { kind: 'onDevice', obstacle: 'quotaReached' }],
  [{ isOnline: false }, { kind: 'onDevice', obstacle: 'offline' }],
];

it.each(['deepThink', 'maximum'] as const)('requests consent in %s', (mode) => {
  expect(selectRoute({ ...ELIGIBLE_FACTS, mode })).toEqual({ kind: 'requestConsent' });
});

it('uses the cloud in an approved thread', () => {
  expect(selectRoute({ ...ELIGIBLE_FACTS, hasThreadApproval: true })).toEqual({ kind: 'cloud' });
});

describe.each([false, true])('with hasThreadApproval %s', (hasThreadApproval) => {
  it.each(BLOCKERS)('stays on the device for %j', (facts, expected) => {
    expect(selectRoute({ ...ELIGIBLE_FACTS, hasThreadApproval, ...facts })).toEqual(expected);
  });
});
