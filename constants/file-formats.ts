import type { FileFormat } from '@/lib/extraction/file-format';

import type { IconName } from './icons';

export const FORMAT_APPEARANCE: Record<FileFormat, { label: string; icon: IconName }> = {
  pdf: { label: 'PDF', icon: 'picture-as-pdf' },
  docx: { label: 'Word', icon: 'description' },
  doc: { label: 'Word', icon: 'description' },
  odt: { label: 'Document', icon: 'description' },
  spreadsheet: { label: 'Spreadsheet', icon: 'table-chart' },
  csv: { label: 'Table', icon: 'table-chart' },
  pptx: { label: 'Slides', icon: 'slideshow' },
  odp: { label: 'Slides', icon: 'slideshow' },
  html: { label: 'Web page', icon: 'language' },
  epub: { label: 'Book', icon: 'menu-book' },
  markdown: { label: 'Markdown', icon: 'article' },
  text: { label: 'Text', icon: 'article' },
  json: { label: 'JSON', icon: 'data-object' },
  code: { label: 'Code', icon: 'code' },
  image: { label: 'Image', icon: 'image' },
  audio: { label: 'Audio', icon: 'graphic-eq' },
  video: { label: 'Video', icon: 'movie' },
};
