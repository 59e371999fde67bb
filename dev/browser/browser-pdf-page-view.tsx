import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { PdfPageViewProps } from '@/lib/services/interface-services';

import { renderPdfPage } from './render-pdf-page';

export function BrowserPdfPageView({
  fileUri,
  pageNumber,
  width,
  height,
  onError,
}: PdfPageViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPdfPage(fileUri, pageNumber, width * Math.max(2, devicePixelRatio)).then(
      (canvas) => {
        canvas.style.cssText = 'display: block; width: 100%; height: 100%';
        if (isCurrent) containerRef.current?.replaceChildren(canvas);
      },
      () => reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [fileUri, pageNumber, width]);

  return <div ref={containerRef} style={{ width, height }} />;
}
