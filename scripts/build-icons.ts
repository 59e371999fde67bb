import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS, type Colors } from '@/constants/theme';

import { findChromium } from './support/find-chromium';
import { runScript } from './support/run-script';

const FONT_PATH = require.resolve('@expo-google-fonts/archivo/900Black/Archivo_900Black.ttf');
const MONOCHROME = { ...COLORS.light, surface: 'transparent', brand: '#000', text: '#000' };

interface IconImage {
  name: string;
  pixelSize: number;
  /** The mark's width as a share of the image's. */
  markScale: number;
  colors: Colors;
  isOpaque?: boolean;
}

// Android crops adaptive and splash icons to a circle of about two thirds of the image.
const IMAGES: IconImage[] = [
  { name: 'icon', pixelSize: 1024, markScale: 0.64, colors: COLORS.light, isOpaque: true },
  { name: 'adaptive-icon-foreground', pixelSize: 1024, markScale: 0.4, colors: COLORS.light },
  { name: 'adaptive-icon-monochrome', pixelSize: 1024, markScale: 0.4, colors: MONOCHROME },
  { name: 'splash-icon', pixelSize: 1024, markScale: 0.62, colors: COLORS.light },
  { name: 'splash-icon-dark', pixelSize: 1024, markScale: 0.62, colors: COLORS.dark },
  { name: 'favicon', pixelSize: 96, markScale: 0.9, colors: COLORS.light },
];

function renderMark({ pixelSize, markScale, colors }: IconImage): string {
  const fontData = readFileSync(FONT_PATH).toString('base64');
  return `<style>
    @font-face { font-family: Archivo; src: url(data:font/ttf;base64,${fontData}); }
    html { font-size: ${pixelSize * markScale}px; }
    body { margin: 0; height: 100vh; display: grid; place-items: center; }
    div {
      width: 0.88rem; height: 0.88rem; translate: -0.035rem -0.035rem;
      border: 0.06rem solid ${colors.brand}; border-radius: 0.1rem;
      box-shadow: 0.07rem 0.07rem 0 ${colors.brand};
      background: ${colors.surface}; color: ${colors.text};
      font: 0.6rem/0.8rem Archivo; text-align: center;
    }
  </style><div>[<span style="color: ${colors.brand}">i</span>]</div>`;
}

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    const page = await browser.newPage({
      viewport: { width: image.pixelSize, height: image.pixelSize },
    });
    await page.setContent(renderMark(image));
    const outputPath = path.join(__dirname, `../assets/images/${image.name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: !image.isOpaque });
  }
  await browser.close();
});
