import type { RetrievalQuality } from './passage';

const MIN_STRONG_SCORE = 0.6;
const MIN_WEAK_SCORE = 0.35;

export function gradeRetrieval(bestScore: number): RetrievalQuality {
  if (bestScore >= MIN_STRONG_SCORE) return 'strong';
  return bestScore >= MIN_WEAK_SCORE ? 'weak' : 'none';
}
