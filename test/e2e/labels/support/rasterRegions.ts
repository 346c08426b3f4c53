import type { Box } from '../../../../src/domain/labels/geometry';
import type { PageRaster } from './rasterisePdf';

const CHANNEL_COUNT = 4;

export function cropPage({ image, widthMm }: PageRaster, box: Box): PageRaster['image'] {
  const [left, top, width, height] = [box.xMm, box.yMm, box.widthMm, box.heightMm].map(lengthMm =>
    Math.round((lengthMm * image.width) / widthMm),
  );

  const rowLength = width * CHANNEL_COUNT;
  const data = new Uint8ClampedArray(rowLength * height);
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const start = ((top + rowIndex) * image.width + left) * CHANNEL_COUNT;
    data.set(image.data.subarray(start, start + rowLength), rowIndex * rowLength);
  }

  return { width, height, data };
}

export function countBlackPixels({ data }: PageRaster['image']): number {
  let count = 0;
  for (let index = 0; index < data.length; index += CHANNEL_COUNT) {
    count += data[index] === 0 ? 1 : 0;
  }

  return count;
}
