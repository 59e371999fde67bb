import { appendFormattedText } from '@/lib/extraction/text/append-formatted-text';
import {
  findChild,
  getAttribute,
  getTextContent,
  listChildren,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { getIntegerProperty, getProperty, isPropertyOn } from './word-properties';

// Tracked deletions, the second copy of a drawing for older readers, and phonetic guides.
const UNDISPLAYED_ELEMENTS = new Set(['del', 'moveFrom', 'Fallback', 'rt', 'pPr', 'rPr']);
const ANCHOR_ELEMENTS = new Set([
  'txbxContent',
  'footnoteReference',
  'endnoteReference',
  'commentReference',
  'chart',
  'relIds',
]);
const CHARACTER_ELEMENTS = new Map(
  Object.entries({ tab: ' ', ptab: ' ', br: '\n', cr: '\n', noBreakHyphen: '-' }),
);
// The equation parts whose digits would otherwise merge with the preceding number.
const EQUATION_OPERATORS = new Map(Object.entries({ den: '/', sup: '^', sub: '_' }));
// The characters of symbol fonts that change the meaning of a value, by font and character code.
const SYMBOL_CHARACTERS: Partial<Record<string, Partial<Record<string, string>>>> = {
  Symbol: { '2D': '−', '57': 'Ω', '6D': 'µ', A3: '≤', B0: '°', B1: '±', B3: '≥', B4: '×', BB: '≈' },
  Wingdings: { '6F': '☐', A8: '☐', FB: '✗', FC: '✓', FD: '☒', FE: '☑' },
};

interface RenderedRuns {
  text: string;
  /** The text boxes, notes and graphics that are attached to the paragraph. */
  anchors: XmlElement[];
}

/** An unfilled content control holds only its prompt, such as "Click here to enter text". */
export function isDisplayed(element: XmlElement): boolean {
  if (element.name === 'sdt') return !isPropertyOn(findChild(element, 'sdtPr'), 'showingPlcHdr');
  return !UNDISPLAYED_ELEMENTS.has(element.name);
}

function renderSymbol(symbol: XmlElement): string {
  const characterCode = (getAttribute(symbol, 'char') ?? '').slice(-2).toUpperCase();
  return SYMBOL_CHARACTERS[getAttribute(symbol, 'font') ?? '']?.[characterCode] ?? ' ';
}

function renderFormField(field: XmlElement): string {
  const checkBox = findChild(field, 'checkBox');
  if (checkBox) {
    return isPropertyOn(checkBox, findChild(checkBox, 'checked') ? 'checked' : 'default')
      ? '☑'
      : '☐';
  }
  const dropDown = findChild(field, 'ddList');
  const selectedIndex = getIntegerProperty(dropDown, 'result') ?? 0;
  return getAttribute(listChildren(dropDown, 'listEntry')[selectedIndex], 'val') ?? '';
}

/** Returns undefined for an element that only groups other elements. */
function renderLeaf(element: XmlElement): string | undefined {
  switch (element.name) {
    case 't':
      return getTextContent(element).replaceAll('\n', ' ');
    case 'sym':
      return renderSymbol(element);
    case 'ffData':
      return renderFormField(element);
    default:
      return CHARACTER_ELEMENTS.get(element.name);
  }
}

function appendChildren(output: RenderedRuns, element: XmlElement): void {
  const runProperties = findChild(element, 'rPr');
  if (isPropertyOn(runProperties, 'vanish')) return;
  const format = {
    isSuperscript: getProperty(runProperties, 'vertAlign') === 'superscript',
    isStrikethrough:
      isPropertyOn(runProperties, 'strike') || isPropertyOn(runProperties, 'dstrike'),
  };

  output.text += EQUATION_OPERATORS.get(element.name) ?? '';
  for (const child of listChildren(element).filter(isDisplayed)) {
    const text = renderLeaf(child);
    if (text !== undefined) {
      output.text = appendFormattedText(output.text, text, format);
    } else if (ANCHOR_ELEMENTS.has(child.name)) {
      output.anchors.push(child);
    } else {
      appendChildren(output, child);
    }
  }
}

/** Returns the text of `paragraph` as Word displays it with all tracked changes accepted. */
export function renderRuns(paragraph: XmlElement): RenderedRuns {
  const output: RenderedRuns = { text: '', anchors: [] };
  appendChildren(output, paragraph);
  return output;
}
