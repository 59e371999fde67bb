import './pdfjs-polyfills';

export {
  AnnotationMode,
  getDocument,
  OPS,
  PasswordException,
  PDFDataRangeTransport,
  Util,
  VerbosityLevel,
} from 'unpdf/pdfjs';
export type { PageViewport, PDFPageProxy, TextItem } from 'unpdf/pdfjs';
