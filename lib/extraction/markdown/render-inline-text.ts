import { DomUtils, parseDocument } from 'htmlparser2';
import { Lexer, type MarkedToken, type Token } from 'marked';

// The inline lexer is superlinear in unmatched delimiters, so longer text keeps its markup.
const MAX_INLINE_LENGTH = 5_000;

const INLINE_SYNTAX = /[*_`[<\\&]/;
const CHARACTER_REFERENCE = /&#?\w+;/g;
const ENDS_WITH_ALPHANUMERIC = /[A-Za-z\d]$/;
// Any other tag is text, such as the placeholder <name> or the type List<String>.
const FORMATTING_TAG =
  /^<(!--|\/?(a|abbr|b|code|em|font|i|img|ins|kbd|mark|small|span|strong|sub|sup|u)[\s/>])/i;

function decodeCharacterReferences(text: string): string {
  return text.replace(CHARACTER_REFERENCE, (match) => DomUtils.textContent(parseDocument(match)));
}

function renderTag(tag: string): string {
  if (/^<br[\s/>]/i.test(tag)) return ' ';
  if (/^<sup>/i.test(tag)) return '^';
  return FORMATTING_TAG.test(tag) ? '' : tag;
}

function renderToken(token: MarkedToken, precedingText: string): string {
  switch (token.type) {
    case 'em':
    case 'strong':
      // Removing the asterisks of 2*3*4 would produce the number 234.
      return ENDS_WITH_ALPHANUMERIC.test(precedingText.slice(-1))
        ? token.raw
        : renderTokens(token.tokens);
    case 'link':
      return renderTokens(token.tokens);
    case 'codespan':
    case 'escape':
    case 'image':
      return token.text;
    case 'html':
      return renderTag(token.raw);
    default:
      // Strikethrough keeps its tildes, because the text would otherwise read as current.
      return decodeCharacterReferences(token.raw);
  }
}

function renderTokens(tokens: Token[]): string {
  return (tokens as MarkedToken[]).reduce((text, token) => text + renderToken(token, text), '');
}

/** Returns the text that a Markdown viewer displays for `source`. */
export function renderInlineText(source: string): string {
  if (source.length > MAX_INLINE_LENGTH || !INLINE_SYNTAX.test(source)) return source;
  return renderTokens(Lexer.lexInline(source));
}
