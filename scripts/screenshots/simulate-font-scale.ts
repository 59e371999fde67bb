import type { Page } from '@playwright/test';

// The app caps the scale of its display face, tabs and segments at about this value (constants/typography.ts).
const CAPPED_FONT_SCALE = 1.2;

/** Approximates the system text size setting, which a browser lacks, by zooming each text node. */
export function simulateFontScale(page: Page, fontScale: number): void {
  const content = `
    :not(span):is([style*='Inter_'], [style*='Archivo_800']) { zoom: ${fontScale} }
    [role='heading'][style*='Archivo_900'], :is([role='tab'], [role='radiogroup']) [style*='Archivo_800'] { zoom: ${CAPPED_FONT_SCALE} }
    input, textarea { font-size: ${fontScale}rem !important }`;
  page.on('domcontentloaded', () => void page.addStyleTag({ content }));
}
