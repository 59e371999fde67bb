import {
  advanceListCounter,
  BULLET,
  createListCounter,
  MAX_LIST_LEVEL_COUNT,
  type ListCounter,
  type ListLevel,
} from '@/lib/extraction/lists/list-counter';
import { prefixFirstLine, type LineDraft } from '@/lib/extraction/page-builder';
import { appendFormattedText } from '@/lib/extraction/text/append-formatted-text';
import { createParagraphLines } from '@/lib/extraction/text/create-paragraph-lines';
import {
  findChild,
  getIntegerAttribute,
  getTextContent,
  listChildren,
  listDescendants,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

// A numbering scheme's name is a number format followed by its punctuation: "alphaLcParenR".
const NUMBER_FORMATS = Object.entries({
  alphaLc: 'lowerLetter',
  alphaUc: 'upperLetter',
  romanLc: 'lowerRoman',
  romanUc: 'upperRoman',
});
const TEMPLATES = Object.entries({ ParenBoth: '(%)', ParenR: '%)', Plain: '%' });

function parseLevel(autoNumber: XmlElement, levelIndex: number): ListLevel {
  const { type: scheme = '' } = autoNumber.attributes;
  const template = TEMPLATES.find(([suffix]) => scheme.endsWith(suffix))?.[1] ?? '%.';
  return {
    startValue: getIntegerAttribute(autoNumber, 'startAt') ?? 1,
    numberFormat: NUMBER_FORMATS.find(([prefix]) => scheme.startsWith(prefix))?.[1] ?? 'decimal',
    template: template.replace('%', `%${levelIndex + 1}`),
  };
}

/** Numbering restarts after a paragraph of the same level that has another scheme, or none. */
function createMarker(counter: ListCounter, properties: XmlElement | undefined): string {
  const levelIndex = Math.min(getIntegerAttribute(properties, 'lvl') ?? 0, MAX_LIST_LEVEL_COUNT);
  const autoNumber = findChild(properties, 'buAutoNum');
  const level = autoNumber && parseLevel(autoNumber, levelIndex);
  if (!level || JSON.stringify(level) !== JSON.stringify(counter.levels[levelIndex])) {
    counter.values.splice(levelIndex);
  }
  counter.levels[levelIndex] = level;
  return findChild(properties, 'buChar') ? BULLET : advanceListCounter(counter, levelIndex);
}

function appendRun(text: string, run: XmlElement): string {
  if (run.name === 'br') return `${text}\n`;
  const runText = listDescendants(run, 't').map(getTextContent).join('');
  const properties = findChild(run, 'rPr');
  return appendFormattedText(text, runText, {
    isSuperscript: Boolean(getIntegerAttribute(properties, 'baseline')),
    isStrikethrough: (properties?.attributes.strike ?? 'noStrike') !== 'noStrike',
  });
}

/** Converts the text of a shape or a table cell. */
export function convertTextBody(container: XmlElement, isTitle = false): LineDraft[] {
  const counter = createListCounter([]);
  return listChildren(findChild(container, 'txBody'), 'p').flatMap((paragraph) => {
    const lines = createParagraphLines(listChildren(paragraph).reduce(appendRun, ''), isTitle);
    if (lines.length === 0) return [];
    return prefixFirstLine(createMarker(counter, findChild(paragraph, 'pPr')), lines);
  });
}
