export interface Size {
  widthMm: number;
  heightMm: number;
}

/** Measured from the top left corner. */
export interface Point {
  xMm: number;
  yMm: number;
}

export interface Box extends Point, Size {}

/** The distance from each edge of a label within which nothing is drawn. */
export interface Margins {
  horizontalMm: number;
  verticalMm: number;
}

export const DEFAULT_MARGINS: Margins = { horizontalMm: 1.5, verticalMm: 1.5 };

/** One dot of a 203 dpi thermal printer. Symbol edges lie on multiples of it. */
const GRID_STEP_MM = 0.125;

/** Two pixels per grid step, so that no module edge is anti-aliased in a capture. */
const PIXELS_PER_MM = 16;

export function convertToPixels(lengthMm: number): number {
  return lengthMm * PIXELS_PER_MM;
}

export function floorToGrid(lengthMm: number): number {
  return Math.floor(lengthMm / GRID_STEP_MM) * GRID_STEP_MM;
}

export function roundToGrid(lengthMm: number): number {
  return Math.round(lengthMm / GRID_STEP_MM) * GRID_STEP_MM;
}

export function ceilToGrid(lengthMm: number): number {
  return Math.ceil(lengthMm / GRID_STEP_MM) * GRID_STEP_MM;
}

/** Returns the grid offset that centres `lengthMm`, or `minOffsetMm` if that is greater. */
export function centreOnGrid(lengthMm: number, containerMm: number, minOffsetMm: number): number {
  return Math.max(floorToGrid((containerMm - lengthMm) / 2), minOffsetMm);
}

export function getContentSize(size: Size, margins: Margins): Size {
  return {
    widthMm: size.widthMm - 2 * margins.horizontalMm,
    heightMm: size.heightMm - 2 * margins.verticalMm,
  };
}

export function formatSize({ widthMm, heightMm }: Size): string {
  const formatLength = (lengthMm: number) => Math.round(lengthMm * 10) / 10;

  return `${formatLength(widthMm)} × ${formatLength(heightMm)} mm`;
}
