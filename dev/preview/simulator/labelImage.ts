import { toCanvas } from 'bwip-js/browser';

import type { SampleLabel } from '../../sampleData/sampleLabels';

/** Returns the data URL of the label's symbol, with a quiet zone, on white. */
export function createLabelImageUrl({ symbology, value }: SampleLabel): string {
  const canvas = document.createElement('canvas');
  toCanvas(canvas, {
    bcid: symbology,
    text: value,
    scale: 6,
    padding: 12,
    backgroundcolor: 'FFFFFF',
  });
  return canvas.toDataURL();
}
