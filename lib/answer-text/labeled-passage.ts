import type { Passage } from '@/lib/retrieval/passage';

/** A passage with the label that it has in the prompt: `S1`, `S2`, … */
export type LabeledPassage = Passage & { label: string };
