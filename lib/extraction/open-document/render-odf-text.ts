import { appendFormattedText, type TextFormat } from '@/lib/extraction/text/append-formatted-text';
import { getAttribute, listChildren, type XmlElement } from '@/lib/extraction/xml/xml-element';

import type { OdfContext } from './odf-context';

const CHARACTER_ELEMENTS = new Map(Object.entries({ s: ' ', tab: ' ', 'line-break': '\n' }));
// A cached list number, which the counter reproduces, and phonetic guides.
const UNDISPLAYED_ELEMENTS = ['number', 'ruby-text'];
const INLINE_CONTAINERS = [
  'span',
  'a',
  'ruby',
  'ruby-base',
  'meta',
  'meta-field',
  'content-control',
];

interface RenderedText {
  text: string;
  /** The frames, shapes, notes and comments that are attached to the paragraph. */
  anchors: XmlElement[];
}

/** Fields hold only text. Any other element with structure inside is attached, not inline. */
function isAnchor(element: XmlElement): boolean {
  return !INLINE_CONTAINERS.includes(element.name) && listChildren(element).length > 0;
}

export function renderOdfText(context: OdfContext, paragraph: XmlElement): RenderedText {
  const output: RenderedText = { text: '', anchors: [] };

  function appendChildren(element: XmlElement, inheritedFormat: TextFormat): void {
    const styleName = getAttribute(element, 'style-name') ?? '';
    const format = { ...inheritedFormat, ...context.textFormatsByStyleName.get(styleName) };
    for (const child of element.children) {
      if (typeof child === 'string') {
        output.text = appendFormattedText(output.text, child.replaceAll('\n', ' '), format);
      } else if (isAnchor(child)) {
        output.anchors.push(child);
      } else if (!UNDISPLAYED_ELEMENTS.includes(child.name)) {
        output.text += CHARACTER_ELEMENTS.get(child.name) ?? '';
        appendChildren(child, format);
      }
    }
  }

  appendChildren(paragraph, {});
  return output;
}
