import type { Page } from '@playwright/test';

// The app caps the scale of its display face at about this value (constants/typography.ts).
const DISPLAY_FONT_SCALE = 1.2;

/** Approximates the system text size setting, which a browser lacks, by zooming each text node. */
export function simulateFontScale(page: Page, fontScale: number): void {
  const content = `
    :not(span):is([style*='Inter_'], [style*='Archivo_800']) { zoom: ${fontScale} }
    [role='heading'][style*='Archivo_900'] { zoom: ${DISPLAY_FONT_SCALE} }
    input, textarea { font-size: ${fontScale}rem !important }`;
  page.on('domcontentloaded', () => void page.addStyleTag({ content }));
}
