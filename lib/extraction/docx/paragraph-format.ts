import { findChild, getAttribute, type XmlElement } from '@/lib/extraction/xml/xml-element';

import { getIntegerProperty, getProperty } from './word-properties';

// Built-in styles keep their English names in every language edition of Word.
const HEADING_STYLE_NAME = /^(heading \d|title)$/i;
const BODY_OUTLINE_LEVEL = 9;
// Ends a cycle of styles that are based on one another.
const MAX_INHERITANCE_DEPTH = 20;

export interface ParagraphFormat {
  isHeading?: boolean;
  listId?: string;
  listLevelIndex?: number;
}

/** Applies the `pPr` element of a paragraph or a style over the format that it inherits. */
export function applyParagraphProperties(
  inherited: ParagraphFormat | undefined,
  properties: XmlElement | undefined,
): ParagraphFormat {
  const numbering = findChild(properties, 'numPr');
  const outlineLevel = getIntegerProperty(properties, 'outlineLvl');
  return {
    isHeading:
      outlineLevel === undefined ? inherited?.isHeading : outlineLevel < BODY_OUTLINE_LEVEL,
    listId: getProperty(numbering, 'numId') ?? inherited?.listId,
    listLevelIndex: getIntegerProperty(numbering, 'ilvl') ?? inherited?.listLevelIndex,
  };
}

/** Returns the format of each `style` element, by style id. */
export function resolveStyleFormats(styles: XmlElement[]): Map<string, ParagraphFormat> {
  const stylesById = new Map(styles.map((style) => [getAttribute(style, 'styleId') ?? '', style]));

  function resolveFormat(style: XmlElement, depth: number): ParagraphFormat {
    const base = stylesById.get(getProperty(style, 'basedOn') ?? '');
    const inherited = base && depth < MAX_INHERITANCE_DEPTH ? resolveFormat(base, depth + 1) : {};
    const format = applyParagraphProperties(inherited, findChild(style, 'pPr'));
    const hasHeadingName = HEADING_STYLE_NAME.test(getProperty(style, 'name') ?? '');
    return hasHeadingName ? { ...format, isHeading: true } : format;
  }

  return new Map(Array.from(stylesById, ([styleId, style]) => [styleId, resolveFormat(style, 0)]));
}
