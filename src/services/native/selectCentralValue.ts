import { Dimensions, Platform } from 'react-native';
import type { Code, CodeScannerFrame, Point } from 'react-native-vision-camera';

/**
 * Returns the value of the symbol that the user aims at. A manufacturer's sticker or a sheet of
 * labels puts several symbols in one image, and the scanner reports them in no defined order.
 */
export function selectCentralValue(codes: Code[], imageSize: CodeScannerFrame): string | null {
  const imageCenter = getImageCenter(imageSize);
  const [centralCode] = codes
    .filter(code => code.value)
    .sort((left, right) => getDistance(left, imageCenter) - getDistance(right, imageCenter));

  return centralCode?.value ?? null;
}

/** `imageSize` is in the sensor's landscape orientation, but Android rotates symbol bounds upright. */
function getImageCenter(imageSize: CodeScannerFrame): Point {
  const screenSize = Dimensions.get('screen');
  const isRotated = Platform.OS === 'android' && screenSize.height > screenSize.width;

  return isRotated
    ? { x: imageSize.height / 2, y: imageSize.width / 2 }
    : { x: imageSize.width / 2, y: imageSize.height / 2 };
}

function getDistance({ frame }: Code, point: Point): number {
  if (!frame) {
    return Number.MAX_VALUE;
  }
  return Math.hypot(frame.x + frame.width / 2 - point.x, frame.y + frame.height / 2 - point.y);
}
