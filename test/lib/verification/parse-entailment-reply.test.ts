import { parseEntailmentReply } from '@/lib/verification/parse-entailment-reply';

describe('parseEntailmentReply', () => {
  it.each([
    '1. Yes',
    '1) SUPPORTED',
    'Yes',
    '1 SUPPORTED',
    '[1] Supported.',
    'Verdict: SUPPORTED',
    '**Item 1:**\nSUPPORTED',
    'Here are the verdicts:\n1: SUPPORTED',
    '1: SUPPORTED - the evidence states the rent.',
  ])('reads %j as supported', (reply) => {
    expect(parseEntailmentReply(reply, 1)).toEqual(['supported']);
  });

  it.each(['1. No', '1: NOT SUPPORTED', '1: Partially supported', '1: UNSUPPORTED (wrong amount)'])(
    'reads %j as unsupported',
    (reply) => {
      expect(parseEntailmentReply(reply, 1)).toEqual(['unsupported']);
    },
  );

  it.each(['SUPPORTED\nUNSUPPORTED', 'Item 1: SUPPORTED, Item 2: UNSUPPORTED', '1. Yes 2. No'])(
    'reads two verdicts from %j',
    (reply) => {
      expect(parseEntailmentReply(reply, 2)).toEqual(['supported', 'unsupported']);
    },
  );

  it.each([
    '1: Supported: No',
    '1: SUPPORTED? Hard to say.',
    '1: SUPPORTED (partially)',
    '1: SUPPORTED. However, the amount differs.',
    '1: SUPPORTED / UNSUPPORTED',
    'SUPPORTED if the evidence states everything in the claim',
    '1. Yes, pets are allowed.',
  ])('returns null for the ambiguous reply %j', (reply) => {
    expect(parseEntailmentReply(reply, 1)).toBeNull();
  });

  it.each(['Yes', '2: SUPPORTED\n1: UNSUPPORTED', '1: SUPPORTED\n1: SUPPORTED'])(
    'returns null when %j has no verdict for each of two items in order',
    (reply) => {
      expect(parseEntailmentReply(reply, 2)).toBeNull();
    },
  );
});
