import type { View } from 'react-native';

export type ImageFormat = 'png' | 'jpg';

export interface CaptureOptions {
  format: ImageFormat;
  widthPx: number;
  heightPx: number;
}

export interface ViewCapture {
  /** Resolves to the base64-encoded image of a view that has been laid out. */
  captureView: (view: View, options: CaptureOptions) => Promise<string>;
}
