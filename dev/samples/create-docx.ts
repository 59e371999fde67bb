import { strToU8, zipSync } from 'fflate';
import { lexer, type MarkedToken, type Tokens } from 'marked';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACE = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/word/document.xml" ContentType="${CONTENT_TYPE}.document.main+xml"/>
<Override PartName="/word/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/>
<Override PartName="/word/numbering.xml" ContentType="${CONTENT_TYPE}.numbering+xml"/>
</Types>`;

const NUMBERING = `<w:numbering ${NAMESPACE}>
<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0">
<w:numFmt w:val="bullet"/><w:lvlText w:val="•"/><w:pPr><w:ind w:left="720" w:hanging="360"/></w:pPr>
</w:lvl></w:abstractNum>
<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
</w:numbering>`;

const LIST_PROPERTIES = '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>';

function writeRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function writeHeadingStyle(level: number, halfPoints: number): string {
  return `<w:style w:type="paragraph" w:styleId="Heading${level}"><w:name w:val="heading ${level}"/>
<w:pPr><w:spacing w:before="280" w:after="80"/><w:outlineLvl w:val="${level - 1}"/></w:pPr>
<w:rPr><w:b/><w:color w:val="1D3557"/><w:sz w:val="${halfPoints}"/></w:rPr></w:style>`;
}

function writeParagraph(text: string, properties = ''): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${escapedText}</w:t></w:r></w:p>`;
}

function writeRow(cells: Tokens.TableCell[], rowIndex: number): string {
  const properties = rowIndex === 0 ? '<w:trPr><w:tblHeader/></w:trPr>' : '';
  return `<w:tr>${properties}${cells.map((cell) => `<w:tc>${writeParagraph(cell.text)}</w:tc>`).join('')}</w:tr>`;
}

function writeBlock(token: MarkedToken): string {
  switch (token.type) {
    case 'heading':
      return writeParagraph(token.text, `<w:pStyle w:val="Heading${token.depth}"/>`);
    case 'paragraph':
      return writeParagraph(token.text);
    case 'list':
      return token.items.map((item) => writeParagraph(item.text, LIST_PROPERTIES)).join('');
    case 'table':
      return `<w:tbl>${[token.header, ...token.rows].map(writeRow).join('')}</w:tbl>`;
    default:
      return '';
  }
}

/** Converts the headings, paragraphs, lists and tables of `markdown` to a Word document. */
export function createDocx(markdown: string): Uint8Array {
  const body = (lexer(markdown) as MarkedToken[]).map(writeBlock).join('');
  const styles = writeHeadingStyle(1, 44) + writeHeadingStyle(2, 28);
  return zipSync({
    '[Content_Types].xml': strToU8(CONTENT_TYPES),
    '_rels/.rels': strToU8(writeRelationships({ officeDocument: 'word/document.xml' })),
    'word/_rels/document.xml.rels': strToU8(
      writeRelationships({ styles: 'styles.xml', numbering: 'numbering.xml' }),
    ),
    'word/document.xml': strToU8(`<w:document ${NAMESPACE}><w:body>${body}</w:body></w:document>`),
    'word/numbering.xml': strToU8(NUMBERING),
    'word/styles.xml': strToU8(`<w:styles ${NAMESPACE}>${styles}</w:styles>`),
  });
}
