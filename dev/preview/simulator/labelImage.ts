import { toCanvas } from 'bwip-js/browser';

import { fonts } from '../../../src/theme/typography';
import type { SampleLabel } from '../../sampleData/sampleLabels';
import { createCanvasContext } from '../createCanvasContext';

/** Returns the data URL of a white label that has the symbol above its value. */
export function createLabelImageUrl({ symbology, value }: SampleLabel): string {
  const symbol = document.createElement('canvas');
  toCanvas(symbol, { bcid: symbology, text: value, scale: 6, paddingwidth: 12, paddingheight: 7 });

  const { width, height } = symbol;
  const fontSize = Math.round(width / 12);
  const context = createCanvasContext(width, height + 1.5 * fontSize);
  context.drawImage(symbol, 0, 0);

  context.font = `${fontSize}px ${fonts.mono}`;
  context.fillStyle = 'black';
  context.textAlign = 'center';
  context.fillText(value, width / 2, height + fontSize / 2, width - fontSize);

  return context.canvas.toDataURL();
}
