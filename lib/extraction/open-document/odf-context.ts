import { NUMBER_FORMATS_BY_FIRST_VALUE } from '@/lib/extraction/lists/format-list-number';
import {
  createListCounter,
  MAX_LIST_LEVEL_COUNT,
  type ListCounter,
  type ListLevel,
} from '@/lib/extraction/lists/list-counter';
import type { TextFormat } from '@/lib/extraction/text/append-formatted-text';
import {
  findChild,
  getAttribute,
  getIntegerAttribute,
  listChildren,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

/** The elements that `registerStyle` takes. In each entry they precede the text that uses them. */
export const STYLE_ELEMENTS = ['style', 'list-style', 'outline-style'];

const RAISED_TEXT_POSITION = /^(super|[1-9])/;

export interface OdfContext {
  textFormatsByStyleName: Map<string, TextFormat>;
  listLevelsByStyleName: Map<string, ListCounter['levels']>;
  /** Numbers the headings. */
  outlineCounter: ListCounter;
  /** The numbers reached by earlier lists, by list id and by style name, for lists that continue. */
  listValuesByKey: Map<string, ListCounter['values']>;
}

export function createOdfContext(): OdfContext {
  return {
    textFormatsByStyleName: new Map(),
    listLevelsByStyleName: new Map(),
    outlineCounter: createListCounter([]),
    listValuesByKey: new Map(),
  };
}

function parseLevel(level: XmlElement, levelNumber: number): ListLevel {
  const firstValue = getAttribute(level, 'num-format');
  const displayedLevelCount = Math.min(
    getIntegerAttribute(level, 'display-levels') ?? 1,
    levelNumber,
  );
  const placeholders = Array.from(
    { length: firstValue ? displayedLevelCount : 0 },
    (_, index) => `%${levelNumber - displayedLevelCount + index + 1}`,
  );
  const prefix = getAttribute(level, 'num-prefix') ?? '';
  const suffix = getAttribute(level, 'num-suffix') ?? '';
  const isBullet = level.name.endsWith('-bullet') || level.name.endsWith('-image');
  return {
    startValue: getIntegerAttribute(level, 'start-value') ?? 1,
    numberFormat: isBullet
      ? 'bullet'
      : (NUMBER_FORMATS_BY_FIRST_VALUE[firstValue ?? ''] ?? 'decimal'),
    template: prefix + placeholders.join('.') + suffix,
  };
}

function parseLevels(listStyle: XmlElement): ListCounter['levels'] {
  return Array.from({ length: MAX_LIST_LEVEL_COUNT }, (_, levelIndex) => {
    const levelNumber = levelIndex + 1;
    const level = listChildren(listStyle).find(
      (child) => getIntegerAttribute(child, 'level') === levelNumber,
    );
    return level && parseLevel(level, levelNumber);
  });
}

/** Omits the properties that `style` does not set, which text inherits from the enclosing element. */
function parseTextFormat(style: XmlElement): TextFormat {
  const properties = findChild(style, 'text-properties');
  const textPosition = getAttribute(properties, 'text-position');
  const lineThroughStyle = getAttribute(properties, 'text-line-through-style');
  const format: TextFormat = {};
  if (textPosition) format.isSuperscript = RAISED_TEXT_POSITION.test(textPosition);
  if (lineThroughStyle) format.isStrikethrough = lineThroughStyle !== 'none';
  return format;
}

export function registerStyle(context: OdfContext, style: XmlElement): void {
  const styleName = getAttribute(style, 'name') ?? '';
  if (style.name === 'style') context.textFormatsByStyleName.set(styleName, parseTextFormat(style));
  if (style.name === 'list-style') context.listLevelsByStyleName.set(styleName, parseLevels(style));
  if (style.name === 'outline-style') context.outlineCounter.levels = parseLevels(style);
}
