import { estimateWidthInEm, fitText, type FittedText } from './fitText';
import { LINE_HEIGHT_RATIO, MIN_FONT_SIZE, SMALL_FONT_SIZE } from './gridMetrics';

const TITLE_FONT_SIZE = 11.5;
const DETAIL_FONT_SIZE = 10.5;
/** In a narrower block, a title whose words do not fit runs from top to bottom. */
const NARROW_BLOCK_WIDTH = 50;
const COMPACT_BLOCK_WIDTH = 60;
const COMPACT_HORIZONTAL_PADDING = 2;
const HORIZONTAL_PADDING = 4;
const VERTICAL_PADDING = 5;
/** The title gets this many lines before a second detail is shown. */
const PREFERRED_TITLE_LINE_COUNT = 3;
/** A rotated title keeps this length before a detail is shown. */
const MIN_ROTATED_TITLE_LENGTH = 72;

type Size = { width: number; height: number };

type FittedDetail = { text: string; lineCount: number };

export type BlockTextLayout = {
  /** The block without its padding. */
  contentSize: Size;
  title: FittedText;
  /** The area of the title before any rotation. */
  titleSize: Size;
  titleLineCount: number;
  isTitleRotated: boolean;
  details: FittedDetail[];
  detailFontSize: number;
};

function countLines(length: number, fontSize: number): number {
  return Math.max(0, Math.floor(length / (fontSize * LINE_HEIGHT_RATIO)));
}

/** Distributes `lineCapacity` lines from the last detail to the first. A long detail takes two. */
function fitDetails(details: string[], width: number, fontSize: number, lineCapacity: number): FittedDetail[] {
  const fittedDetails: FittedDetail[] = [];
  let freeLineCount = lineCapacity;
  for (const detail of [...details].reverse()) {
    if (freeLineCount === 0) break;
    const isLong = estimateWidthInEm(detail) * fontSize > width;
    const canWrap = freeLineCount > 1 && !fitText(detail, width, fontSize, fontSize).isShortened;
    const lineCount = isLong && canWrap ? 2 : 1;
    fittedDetails.unshift({ text: detail, lineCount });
    freeLineCount -= lineCount;
  }
  return fittedDetails;
}

/** The most important of `details` is last. Those that do not fit are omitted from the start. */
export function layOutBlockText(title: string, details: string[], blockSize: Size, fontScale: number): BlockTextLayout {
  const isNarrow = blockSize.width < NARROW_BLOCK_WIDTH;
  const padding = blockSize.width < COMPACT_BLOCK_WIDTH ? COMPACT_HORIZONTAL_PADDING : HORIZONTAL_PADDING;
  const width = blockSize.width - 2 * padding;
  const height = blockSize.height - 2 * VERTICAL_PADDING;
  const maxFontSize = isNarrow ? SMALL_FONT_SIZE : TITLE_FONT_SIZE * fontScale;
  const horizontalTitle = fitText(title, width, MIN_FONT_SIZE, maxFontSize);
  const isTitleRotated = isNarrow && horizontalTitle.isShortened && height > width;

  // Below a rotated title, a shortened detail would keep two or three letters.
  const legibleDetails = details.filter(
    (detail) => !isTitleRotated || estimateWidthInEm(detail) * MIN_FONT_SIZE <= width,
  );
  const maxDetailFontSize = Math.min(DETAIL_FONT_SIZE * fontScale, horizontalTitle.fontSize);
  const detailFontSize = fitText(legibleDetails.join(' '), width, MIN_FONT_SIZE, maxDetailFontSize).fontSize;
  const preferredTitleHeight = PREFERRED_TITLE_LINE_COUNT * horizontalTitle.fontSize * LINE_HEIGHT_RATIO;
  const detailCapacity = isTitleRotated
    ? Math.min(1, countLines(height - MIN_ROTATED_TITLE_LENGTH, detailFontSize))
    : Math.max(1, countLines(height - preferredTitleHeight, detailFontSize));
  const fittedDetails = fitDetails(legibleDetails, width, detailFontSize, detailCapacity);
  const detailLineCount = fittedDetails.reduce((total, { lineCount }) => total + lineCount, 0);
  const titleHeight = height - detailLineCount * detailFontSize * LINE_HEIGHT_RATIO;
  const fittedTitle = isTitleRotated ? fitText(title, titleHeight, MIN_FONT_SIZE, maxFontSize) : horizontalTitle;

  return {
    contentSize: { width, height },
    title: fittedTitle,
    titleSize: { width, height: titleHeight },
    titleLineCount: Math.max(1, countLines(isTitleRotated ? width : titleHeight, fittedTitle.fontSize)),
    isTitleRotated,
    details: fittedDetails,
    detailFontSize,
  };
}
