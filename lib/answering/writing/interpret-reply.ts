import { cleanAnswer } from '@/lib/answer-text/clean-answer';
import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { TextBlock } from '@/lib/answer-text/text-block';
import { listScaffoldTexts, type PromptTemplate } from '@/lib/answering/prompts/build-prompt';
import { DECLINE_REPLY } from '@/lib/answering/prompts/instructions';
import type { Prompt } from '@/lib/services/local-model';
import type { Result } from '@/lib/services/result';
import { listSentences } from '@/lib/threads/answer-blocks';

export type ReplyFailureReason = 'declined' | 'refused' | 'emptyOutput';

interface ReplyContext {
  template: PromptTemplate;
  prompt: Prompt;
  passages: LabeledPassage[];
}

const NOT = String.raw`(?: not|n['’]t)(?: \w+ly)?`;
const CANNOT = String.raw`I(?: can(?:not|['’]t)| (?:could|do|did|will)${NOT}| won['’]t|(?:['’]m| am| was) (?:unable|not able) to)`;
const SOURCE = '(?:passage|document|file|source|text|context|excerpt|information)s?';

/** A sentence about what the passages lack, rather than about what they say. */
const DECLINE_PHRASES = new RegExp(
  [
    String.raw`^\W*not[_ ]?found\b|\bnot_found\b`,
    String.raw`\b(?:do|does|did)${NOT} (?:mention|specify|say|state|indicate)\b`,
    String.raw`\b${SOURCE}(?: provided| given)? (?:do|does|did)${NOT} (?:contain|include|provide|address|cover|give|answer|discuss|list|have)\b`,
    String.raw`\b(?:no|not (?:\w+ )?(?:enough|any)) (?:\w+ )?(?:information|mention|details) (?:of|about|on|regarding|in|is|was|to answer)\b`,
    String.raw`\b(?:is|are|was|were)${NOT} (?:mentioned|specified|stated|(?:found|provided|given|addressed|available|covered) in the (?:\w+ )?${SOURCE})\b`,
    String.raw`\bnone of the (?:\w+ )?${SOURCE}\b|^no [\w -]{1,40} (?:is|are) (?:mentioned|specified)\b`,
    String.raw`\b${CANNOT} (?:find|know|see|determine|tell|answer)\b`,
  ].join('|'),
  'i',
);

/** With permissive guardrails, a platform model refuses in ordinary text. */
const REFUSAL_PHRASES = new RegExp(
  String.raw`\b${CANNOT} (?:help|assist|comply|provide|fulfill?|respond|discuss|do that)\b|\bas an? (?:AI|language model)\b`,
  'i',
);

const APOLOGY = /^(?:(?:I['’]m |I am )?sorry|I apologi[sz]e|unfortunately)\W*$/i;

/** The last character of "$75." may be a decimal point or the end of the sentence. */
const OPEN_NUMBER_SEPARATOR = /(?<=\d)[.,]$/;

/** Cleans a finished reply, or says why it is no answer. This is the second abstention gate. */
export function interpretReply(
  reply: string,
  replyContext: ReplyContext,
): Result<TextBlock[], ReplyFailureReason> {
  return readReply(reply, replyContext, false);
}

/** Cleans a reply that is still streaming. A decline is never shown, even in part. */
export function previewReply(reply: string, replyContext: ReplyContext): TextBlock[] {
  if (DECLINE_REPLY.startsWith(reply.replace(/^\W+/, ''))) return [];
  const result = readReply(reply.replace(OPEN_NUMBER_SEPARATOR, ''), replyContext, true);
  return result.kind === 'success' ? result.value : [];
}

function readReply(
  reply: string,
  { template, prompt, passages }: ReplyContext,
  isStreaming: boolean,
): Result<TextBlock[], ReplyFailureReason> {
  const isDecline = (text: string): boolean => hasOwnPhrase(text, DECLINE_PHRASES, passages);
  const isRefusal = (text: string): boolean => hasOwnPhrase(text, REFUSAL_PHRASES, passages);
  const scaffoldTexts = [...listScaffoldTexts(prompt), template.question];
  const allBlocks = cleanAnswer(reply, { scaffoldTexts, passages, isStreaming });
  const opening = listSentences(allBlocks).find(({ text }) => !APOLOGY.test(text))?.text ?? reply;

  // What follows an opening decline is about something else: "However, the security deposit is…".
  // In a summary or a comparison, it is about another section or file.
  const opensWithDecline = isDecline(opening) || reply.trimStart().startsWith(DECLINE_REPLY);
  if (opensWithDecline && template.kind === 'answer')
    return { kind: 'failure', reason: 'declined' };
  if (isRefusal(opening)) return { kind: 'failure', reason: 'refused' };

  const blocks = removeSentences(allBlocks, (text) => isDecline(text) || APOLOGY.test(text));
  if (listSentences(blocks).length > 0) return { kind: 'success', value: blocks };
  return { kind: 'failure', reason: opensWithDecline ? 'declined' : 'emptyOutput' };
}

/** False when the matching words are the document's: "The policy does not specify a dress code." */
function hasOwnPhrase(sentence: string, phrases: RegExp, passages: LabeledPassage[]): boolean {
  const phrase = phrases.exec(sentence)?.[0].toLowerCase();
  if (phrase === undefined) return false;
  return !passages.some(({ text }) => text.toLowerCase().includes(phrase));
}

function removeSentences(blocks: TextBlock[], isRemoved: (text: string) => boolean): TextBlock[] {
  return blocks.flatMap<TextBlock>((block) => {
    if (block.kind === 'heading') return block;
    const sentences = block.sentences.filter(({ text }) => !isRemoved(text));
    return sentences.length > 0 ? { ...block, sentences } : [];
  });
}
