import type { ViewCapture } from '../../../src/services/device/ViewCapture';
import { createCanvasContext } from '../createCanvasContext';

const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

/** As on the phone. A lower quality adds ringing, which a dithering printer turns into specks. */
const JPEG_QUALITY = 1;

async function drawShapes(context: CanvasRenderingContext2D, svg: SVGSVGElement): Promise<void> {
  const { width, height } = svg.getBoundingClientRect();
  const copy = document.importNode(svg, true);
  copy.setAttribute('width', String(width));
  copy.setAttribute('height', String(height));
  copy.querySelectorAll('text').forEach(text => text.remove());

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
  await image.decode();
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
}

/** An SVG image cannot use the page's fonts, so each line is drawn where the page laid it out. */
function drawText(context: CanvasRenderingContext2D, svg: SVGSVGElement): void {
  const bounds = svg.getBoundingClientRect();
  const screenToCanvas = new DOMMatrix()
    .scale(context.canvas.width / bounds.width, context.canvas.height / bounds.height)
    .translate(-bounds.x, -bounds.y);

  for (const text of svg.querySelectorAll('text')) {
    const textToScreen = text.getScreenCTM();
    if (!textToScreen || text.getNumberOfChars() === 0) {
      continue;
    }

    const { fill, fontFamily, fontSize } = getComputedStyle(text);
    const { x, y } = text.getStartPositionOfChar(0);
    context.setTransform(screenToCanvas.multiply(textToScreen));
    context.font = `${fontSize} ${fontFamily}`;
    context.fillStyle = fill;
    context.textRendering = 'geometricPrecision';
    context.fillText(text.textContent, x, y);
  }
}

/** Captures a view whose content is one SVG, as a label's is. */
export const viewCapture: ViewCapture = {
  captureView: async (view, { format, widthPx, heightPx }) => {
    // In react-native-web, a view's ref is its DOM element.
    const svg = view instanceof Element ? view.querySelector('svg') : null;
    if (!svg) {
      throw new Error('view must contain an <svg> element');
    }

    const context = createCanvasContext(widthPx, heightPx);
    await drawShapes(context, svg);
    drawText(context, svg);

    return context.canvas.toDataURL(MIME_TYPES[format], JPEG_QUALITY).replace(/^data:.*?,/, '');
  },
};
