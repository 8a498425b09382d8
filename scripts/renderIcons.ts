/** Draws the app's icons and splash images as SVG, and writes them to assets/ as PNG. */
import path from 'node:path';
import { launchChromium } from '../e2e/harness/chromium';
import { LIGHT_COLORS, PALETTE } from '../src/ui/theme/colors';

/** A cell of a 3×3 timetable. A cell without `color` is a free period. */
type Cell = { column: number; row: number; rowSpan?: number; color?: string };

type Image = { fileName: string; size: number; content: string };

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const CANVAS_SIZE = 1024;
const CELL_SIZE = 190;
const CELL_GAP = 26;
const GRID_SIZE = CELL_SIZE * 3 + CELL_GAP * 2;
const WHITE = '#FFFFFF';

/** Keeps the grid inside the circle that every Android mask shows: 61% of the canvas. */
const ADAPTIVE_SCALE = 0.7;

const CELLS: Cell[] = [
  { column: 0, row: 0, rowSpan: 2, color: '#7FE6D8' },
  { column: 0, row: 2 },
  { column: 1, row: 0 },
  { column: 1, row: 1, color: WHITE },
  { column: 1, row: 2, color: '#FFD666' },
  { column: 2, row: 0, color: '#FFA8CD' },
  { column: 2, row: 1 },
  { column: 2, row: 2 },
];

function drawCell({ column, row, rowSpan = 1, color }: Cell, isMonochrome: boolean): string {
  const pitch = CELL_SIZE + CELL_GAP;
  const fill = color === undefined || isMonochrome ? WHITE : color;
  const freeOpacity = isMonochrome ? 0.4 : 0.18;
  return `<rect x="${column * pitch}" y="${row * pitch}" width="${CELL_SIZE}" height="${rowSpan * pitch - CELL_GAP}"
    rx="48" fill="${fill}" opacity="${color === undefined ? freeOpacity : 1}"/>`;
}

/** The check is cut out of the centre cell, so that it also shows where only the alpha channel is used. */
function drawGrid({ scale, isMonochrome = false }: { scale: number; isMonochrome?: boolean }): string {
  const canvasCenter = CANVAS_SIZE / 2;
  const gridCenter = GRID_SIZE / 2;
  return `<g transform="translate(${canvasCenter} ${canvasCenter}) scale(${scale}) rotate(-6) translate(${-gridCenter} ${-gridCenter})">
    <mask id="check">
      <rect width="${GRID_SIZE}" height="${GRID_SIZE}" fill="white"/>
      <path d="M${gridCenter - 46} ${gridCenter + 2} l32 32 l60 -66" fill="none" stroke="black" stroke-width="28"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g mask="url(#check)">${CELLS.map((cell) => drawCell(cell, isMonochrome)).join('')}</g>
  </g>`;
}

function drawSplashImage(tileColor: string): string {
  return `<rect x="112" y="112" width="800" height="800" rx="200" fill="${tileColor}"/>${drawGrid({ scale: 0.8 })}`;
}

const ICON_BACKGROUND = `<linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#625DF2"/><stop offset="1" stop-color="#3833BD"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

const IMAGES: Image[] = [
  { fileName: 'icon.png', size: 1024, content: ICON_BACKGROUND + drawGrid({ scale: 1.04 }) },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawGrid({ scale: ADAPTIVE_SCALE }) },
  { fileName: 'monochrome-icon.png', size: 1024, content: drawGrid({ scale: ADAPTIVE_SCALE, isMonochrome: true }) },
  { fileName: 'splash-icon.png', size: 1024, content: drawSplashImage(LIGHT_COLORS.accent) },
  { fileName: 'splash-icon-dark.png', size: 1024, content: drawSplashImage(PALETTE.indigo.dark.fill) },
  { fileName: 'notification-icon.png', size: 96, content: drawGrid({ scale: 1.4, isMonochrome: true }) },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const { fileName, size, content } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(
        `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${content}</svg>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
