import type { StandInOptions } from '@/dev/stand-ins/stand-in-options';
import type { Prompt } from '@/lib/services/local-model';

export function writeReply(prompt: Prompt, options: StandInOptions): string {
  const firstLine = /^> (.+)$/m.exec(prompt.input)?.[1];
  if (!firstLine) return 'NOT_FOUND';
  return `${firstLine} [S1]${options.shouldInventSentence ? ' This lapses after 72 hours. [S1]' : ''}`;
}
