import type { Bound } from './statement';

/** Comma-separated English words and phrases, by what they do in a sentence. */
const PHRASES_BY_ROLE = {
  determiner: `a, an, the, this, these, those, my, your, his, her, its, our, their, any, such,
    one, either, both, another`,
  preposition: `of, to, in, on, at, for, from, with, into, onto, upon, as, about, through, throughout,
    during, between, among, across, via, per, each, every, toward, towards, against, than, around,
    including, such as, due to, because of, according to, regarding, like, along`,
  auxiliary: 'is, are, was, were, am, has, have, had, do, does, did, will, would',
  pronoun: 'i, we, you, he, she, it, they, there',
  filler: `be, been, being, having, that, who, whom, whose, what, how, where, whether, me, us, him,
    them, itself, yourself, themselves, also, then, just, very, too, still, here, however, therefore,
    thus, additionally, furthermore, moreover, finally, overall, indeed, in addition, in fact,
    for example, for instance, in order, not only, but not limited to, without limitation, or not,
    no matter, hereby, herein, hereof, thereof, please, um, uh, okay, approximately, roughly,
    respectively, up, out, even, nevertheless, nonetheless, meanwhile, similarly, likewise, lastly,
    firstly, secondly, ultimately, essentially, basically, actually, simply, particularly, especially,
    notably, alternatively, as well, as a result, on the other hand, in general, in summary, be sure,
    make sure, mainly, mostly, yet, again, in whole or in part`,
  listSeparator: 'and, or, nor, as well as, plus, compared with, compared to, versus, vs',
  clauseSeparator: `but, which, while, whereas, because, although, though, so, since, whichever,
    even if, even when, regardless of`,
  condition: `if, provided that, providing that, as long as, so long as, subject to, on condition,
    in the event, in case, when, whenever, assuming, contingent on, conditional on, depending on`,
  exception: 'unless, except, without, other than, apart from, rather than, instead of, excluding',
  negation: `not, no, never, none, neither, nobody, nothing, no one, unable, fail to, fails to,
    failed to, exclude, excludes, excluded, exclusions, lack, lacks, false that, myth that`,
  prohibition: `prohibit, prohibits, prohibited, forbid, forbids, forbidden, banned, bans, barred,
    disallowed, avoid, avoided, refrain`,
  /** "must not" forbids, whereas a negated `requirement` ("need not") exempts. */
  required: 'must, shall',
  requirement: `have to, has to, had to, need, needs, needed, require, requires, required, necessary,
    mandatory, compulsory, obliged, obligated, obligatory`,
  advised: `should, ought, recommend, recommends, recommended, advise, advises, advised, advisable,
    encourage, encourages, encouraged`,
  permitted: `may, might, possible, possibly, potentially, allowed, permitted, entitled, free to, welcome to,
    the right to, the option to`,
  possible: 'can, could, able, allow, allows, permits',
  optional: 'optional, optionally, voluntary, if you like, if you wish, if you want',
};

export type WordRole = keyof typeof PHRASES_BY_ROLE;

export const COPULAS = ['is', 'are', 'was', 'were'];

const BOUND_PHRASES: [Bound, string][] = [
  [
    { direction: 'lower', kind: 'inclusive' },
    `at least, minimum, min, ≥, no less than, not less than, no fewer than, not fewer than, or more,
     or older, or higher, or above, or longer, or greater, and over, and older, and above, down to`,
  ],
  [
    { direction: 'upper', kind: 'inclusive' },
    `at most, up to, maximum, max, ≤, no more than, not more than, no longer than, no greater than,
     no higher than, limit, limits, limited to, cap, capped, or less, or fewer, or younger, or lower,
     or below, and under, and younger`,
  ],
  [
    { direction: 'lower', kind: 'exclusive' },
    `more than, greater than, longer than, higher than, larger than, older than, heavier than, over,
     above, beyond, exceed, exceeds, exceeded, exceeding, in excess of, >`,
  ],
  [
    { direction: 'upper', kind: 'exclusive' },
    `less than, fewer than, shorter than, lower than, smaller than, younger than, lighter than, under,
     below, <`,
  ],
  [
    { direction: 'lower', kind: 'temporal' },
    'after, later than, no earlier than, not earlier than, no sooner than, or later',
  ],
  [
    { direction: 'upper', kind: 'temporal' },
    `before, prior to, by, until, within, earlier than, sooner than, no later than, not later than,
     or earlier`,
  ],
  [{ direction: 'exact', kind: 'inclusive' }, 'exactly'],
];

function splitPhrases(phraseList: string): string[] {
  return phraseList.split(/,\s+/);
}

export const ROLES_BY_PHRASE = new Map<string, WordRole>([
  ...Object.entries(PHRASES_BY_ROLE).flatMap(([role, phrases]) =>
    splitPhrases(phrases).map((phrase) => [phrase, role as WordRole] as const),
  ),
  ...[...',:()'].map((mark) => [mark, 'listSeparator'] as const),
  ...[...';.—|'].map((mark) => [mark, 'clauseSeparator'] as const),
]);

export const BOUNDS_BY_PHRASE = new Map(
  BOUND_PHRASES.flatMap(([bound, phrases]) =>
    splitPhrases(phrases).map((phrase) => [phrase, bound] as const),
  ),
);

/** Phrases that are read as the one word before them. */
const IDIOMS = {
  free: `free of charge, no charge, no cost, no fee, no extra charge, no extra cost, no additional cost,
    no additional charge, without charge`,
  checkin: 'check in',
  checkout: 'check out',
  movein: 'move in, moves in, moving in',
  moveout: 'move out, moves out, moving out',
  fulltime: 'full time',
  parttime: 'part time',
  innetwork: 'in network',
  outofnetwork: 'out of network',
  discard: 'throw away, throw out, thrown away, dispose of',
  return: 'send back, sent back, get back, gets back, come back, comes back, give back',
  happen: 'take place, takes place, took place',
  increase: 'go up, goes up, went up, was up, were up',
  decrease: 'go down, goes down, went down, was down, were down',
  if: 'provided you, provided the, provided it, provided they, provided we, provided a',
  number: 'no .',
};

export const WORDS_BY_IDIOM = new Map(
  Object.entries(IDIOMS).flatMap(([word, idioms]) =>
    splitPhrases(idioms).map((idiom) => [idiom, word] as const),
  ),
);
