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
export type { PageViewport, PDFOperatorList, PDFPageProxy, TextItem } from 'unpdf/pdfjs';
