import type { Box } from '@/lib/documents/page';
import type { TextRun } from '@/lib/extraction/layout/text-run';

import { Util, type PageViewport } from './pdfjs';

// The extent of a typical font around its baseline. Declared metrics are too often wrong.
const ASCENT_EM = 0.9;
const DESCENT_EM = 0.25;
const CENTER_HEIGHT_EM = (ASCENT_EM - DESCENT_EM) / 2;

// The text layer of a skewed scan tilts by a few degrees, differently on each line.
const ANGLE_STEP_DEGREES = 15;

export interface PositionedText {
  text: string;
  /** Maps one em at the start of the baseline to PDF user space. */
  transform: number[];
  /** The length of the baseline in PDF user space. */
  width: number;
  fontName: string;
}

interface Baseline {
  x: number;
  y: number;
  length: number;
  radians: number;
}

function getDisplayBox(baseline: Baseline, fontSize: number, viewport: PageViewport): Box {
  const cos = Math.cos(baseline.radians);
  const sin = Math.sin(baseline.radians);
  const thickness = (ASCENT_EM + DESCENT_EM) * fontSize;
  const centerX = baseline.x + (baseline.length / 2) * cos + CENTER_HEIGHT_EM * fontSize * sin;
  const centerY = baseline.y + (baseline.length / 2) * sin - CENTER_HEIGHT_EM * fontSize * cos;
  const width = Math.abs(baseline.length * cos) + Math.abs(thickness * sin);
  const height = Math.abs(baseline.length * sin) + Math.abs(thickness * cos);
  return {
    x: (centerX - width / 2) / viewport.width,
    y: (centerY - height / 2) / viewport.height,
    width: width / viewport.width,
    height: height / viewport.height,
  };
}

/** Converts from PDF user space, so that page rotation and the crop box need no further handling. */
export function createTextRun(source: PositionedText, viewport: PageViewport): TextRun {
  const [a, b, c, d, x, y] = Util.transform(viewport.transform, source.transform);
  const baseline = { x, y, length: source.width * viewport.userUnit, radians: Math.atan2(b, a) };
  const fontSize = Math.hypot(c, d);
  const stepCount = Math.round((baseline.radians * 180) / Math.PI / ANGLE_STEP_DEGREES);
  const angle = (stepCount * ANGLE_STEP_DEGREES + 360) % 360;
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  const left = x * cos + y * sin;
  return {
    text: source.text,
    left,
    right: left + baseline.length,
    centerY: y * cos - x * sin - CENTER_HEIGHT_EM * fontSize,
    fontSize,
    angle,
    fontName: source.fontName,
    box: getDisplayBox(baseline, fontSize, viewport),
  };
}
