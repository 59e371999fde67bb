import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';

/** Approximates the system text size setting, which a browser lacks, by zooming each text style. */
export function simulateFontScale(page: Page, fontScale: number): void {
  const rules = Object.entries(TEXT_STYLES).map(([variant, { fontFamily, fontSize }]) => {
    const zoom = Math.min(fontScale, MAX_FONT_SCALE[variant as TextVariant] ?? Infinity);
    return `:not(span)[style*="${fontFamily}"][style*="font-size: ${fontSize}px"] { zoom: ${zoom} }`;
  });
  const content = `${rules.join('\n')} input, textarea { font-size: ${fontScale}rem !important }`;
  page.on('domcontentloaded', () => void page.addStyleTag({ content }));
}
