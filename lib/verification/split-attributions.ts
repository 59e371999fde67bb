import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import { tokenizeText } from '@/lib/indexing/tokenize';
import { getMatchSpan, intersectSpans, type TextSpan } from '@/lib/text/text-span';

import { getFileTitle } from './parsing/parse-passage';

/** Part of an answer sentence, without the words that name its source. */
export interface AttributedText {
  text: string;
  /** The cited passages that the part names, or all of them when it names none. */
  passages: LabeledPassage[];
  /** The words that name the source. */
  attribution: string | null;
}

interface Mention extends TextSpan {
  name: string;
  isNamed(passage: LabeledPassage): boolean;
}

const REPORTING_VERB = '(?:says|states|lists|shows|notes|specifies|mentions|reports|indicates)';
const PREPOSITION = String.raw`\b(?:according to|as (?:stated|shown) (?:in|on)|in|on|per|under|from|of)`;
const NAME = String.raw`([\w-]+(?: [\w-]+){0,3}?)`;

const PREFIX_PATTERN = new RegExp(`(?:\\(|${PREPOSITION} )?(?:\\bthe )?["“]?$`, 'i');
const SUFFIX_PATTERN = new RegExp(`^["”]?(?: ${REPORTING_VERB}(?: that)?)?[,:)]?`);
const PAGE_PATTERN = /\b(?:page|slide|p\.) ?(\d+)\b/gi;
const SPEAKER_PATTERN = new RegExp(
  `(?:^(?:the |your )?|\\b(?:the|your) )${NAME}(?= ${REPORTING_VERB}\\b)`,
  'gi',
);
const LOCATION_PATTERN = new RegExp(
  `\\b(?:according to|in|per|under) (?:the |your )?${NAME}(?=[,.;]| and | but |$)`,
  'gi',
);
const PART_SEPARATOR_PATTERN = /;|,? \b(?:and|but|while|whereas)\b/g;

function findFileNames(text: string, passages: LabeledPassage[]): Mention[] {
  const fileNames = [...new Set(passages.map((passage) => passage.fileName))];
  // Longest first, so that "Old lease.pdf" is not read as "Lease.pdf".
  return fileNames
    .sort((first, second) => second.length - first.length)
    .flatMap((fileName) => {
      const startOffset = fileName.includes('.')
        ? text.toLowerCase().indexOf(fileName.toLowerCase())
        : -1;
      if (startOffset < 0) return [];
      const endOffset = startOffset + fileName.length;
      const name = text.slice(startOffset, endOffset);
      return {
        name,
        startOffset,
        endOffset,
        isNamed: (passage: LabeledPassage) => passage.fileName === fileName,
      };
    });
}

function includesWords(text: string, name: string): boolean {
  const stems = tokenizeText(text);
  const nameStems = tokenizeText(name);
  return nameStems.length > 0 && nameStems.every((stem) => stems.includes(stem));
}

/** Finds "the addendum" where a file is named "Addendum scan.jpg" or a section is headed so. */
function findTitles(text: string, pattern: RegExp, passages: LabeledPassage[]): Mention[] {
  return Array.from(text.matchAll(pattern)).flatMap((match) => {
    const name = match[1];
    const titleLengths = passages
      .filter(({ fileName }) => includesWords(getFileTitle(fileName), name))
      .map(({ fileName }) => tokenizeText(getFileTitle(fileName)).length);
    // "The lease" is Lease.pdf and not Lease addendum.pdf when both are present.
    const isExactTitle = titleLengths.includes(tokenizeText(name).length);
    function isNamed({ fileName, heading }: LabeledPassage): boolean {
      const title = getFileTitle(fileName);
      if (isExactTitle) return includesWords(name, title);
      return includesWords(titleLengths.length > 0 ? title : `${heading ?? ''} section`, name);
    }
    return passages.some(isNamed) ? { ...getMatchSpan(match), name, isNamed } : [];
  });
}

function findMentions(
  text: string,
  citedPassages: LabeledPassage[],
  passages: LabeledPassage[],
): Mention[] {
  const pages = Array.from(text.matchAll(PAGE_PATTERN), (match) => ({
    ...getMatchSpan(match),
    name: match[0],
    isNamed: (passage: LabeledPassage) => passage.page === Number(match[1]),
  }));
  // A passage's own "see page 9" or "under the Lease" is content, not an attribution.
  function isOwnWording({ startOffset, endOffset }: Mention): boolean {
    const words = text.slice(startOffset, endOffset).toLowerCase();
    return !citedPassages.some((passage) => passage.text.toLowerCase().includes(words));
  }
  return [
    ...[...findFileNames(text, passages), ...pages].filter(isOwnWording),
    ...findTitles(text, SPEAKER_PATTERN, passages),
    ...findTitles(text, LOCATION_PATTERN, passages).filter(isOwnWording),
  ]
    .filter(
      (mention, index, all) =>
        !all.slice(0, index).some((earlier) => intersectSpans(earlier, mention)),
    )
    .sort((first, second) => first.startOffset - second.startOffset);
}

/** Replaces each mention and its "according to" or "says that" by spaces, which keeps all offsets. */
function blankMentions(text: string, mentions: Mention[]): string {
  return mentions.reduce((result, mention) => {
    const head = result.slice(0, mention.startOffset).replace(PREFIX_PATTERN, '');
    const tail = result.slice(mention.endOffset).replace(SUFFIX_PATTERN, '');
    return head.padEnd(result.length - tail.length) + tail;
  }, text);
}

/** Splits "The lease says A, but the addendum says B", so that each part is checked against its file. */
export function splitAttributions(
  text: string,
  citedPassages: LabeledPassage[],
  passages: LabeledPassage[],
): AttributedText[] {
  const mentions = findMentions(text, citedPassages, passages);
  const claimText = blankMentions(text, mentions);
  const separatorOffsets = Array.from(
    claimText.matchAll(PART_SEPARATOR_PATTERN),
    (match) => match.index,
  );
  const boundaryOffsets = mentions
    .slice(1)
    .flatMap(
      (mention, index) =>
        separatorOffsets
          .filter(
            (offset) => offset >= mentions[index].endOffset - 1 && offset < mention.startOffset,
          )
          .pop() ?? [],
    );

  return [0, ...boundaryOffsets].map((startOffset, index) => {
    const endOffset = boundaryOffsets[index] ?? text.length;
    const partMentions = mentions.filter(
      (mention) => mention.startOffset >= startOffset && mention.startOffset < endOffset,
    );
    return {
      text: claimText.slice(startOffset, endOffset).replace(/ +/g, ' ').trim(),
      passages: citedPassages.filter((passage) =>
        partMentions.every((mention) => mention.isNamed(passage)),
      ),
      attribution: partMentions[0]?.name ?? null,
    };
  });
}
