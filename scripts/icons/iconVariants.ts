import { readFileSync } from 'node:fs';

/** Android masks an adaptive icon to the central 72 dp of this canvas. */
export const ADAPTIVE_CANVAS_DP = 108;
const ADAPTIVE_LOGO_DP = 72;

/** Android masks a launch icon to a 192 dp circle within this canvas. */
export const LAUNCH_CANVAS_DP = 288;
export const LAUNCH_LOGO_DP = 96;

export const logoSvg = readFileSync('scripts/icons/logo.svg', 'utf8');

export const adaptiveForegroundSvg = createSvg(
  ADAPTIVE_CANVAS_DP,
  `<style>#tile { display: none }</style>
   ${centerLogo(ADAPTIVE_CANVAS_DP, ADAPTIVE_LOGO_DP)}`,
);

/** Android tints the alpha channel of a themed icon, so the hole and the bars are cut out. */
export const adaptiveMonochromeSvg = createSvg(
  ADAPTIVE_CANVAS_DP,
  `<style>#tile, #hole, #bars { fill: black }</style>
   <mask id="silhouette">${centerLogo(ADAPTIVE_CANVAS_DP, ADAPTIVE_LOGO_DP)}</mask>
   <rect width="100%" height="100%" mask="url(#silhouette)"/>`,
);

export const paddedLaunchLogoSvg = createSvg(
  LAUNCH_CANVAS_DP,
  centerLogo(LAUNCH_CANVAS_DP, LAUNCH_LOGO_DP),
);

function createSvg(canvasSize: number, content: string): string {
  const viewBox = `0 0 ${canvasSize} ${canvasSize}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

function centerLogo(canvasSize: number, logoSize: number): string {
  const offset = (canvasSize - logoSize) / 2;
  return `<svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}">${logoSvg}</svg>`;
}
