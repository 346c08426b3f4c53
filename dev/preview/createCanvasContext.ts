/** Returns the context of a new, white canvas. */
export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  );
  if (!context) {
    throw new Error(`Cannot create a canvas with width ${width} and height ${height}`);
  }

  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}
