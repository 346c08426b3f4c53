import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../device/ViewCapture';

export const nativeViewCapture: ViewCapture = {
  captureView: (view, { format, widthPx, heightPx }) =>
    captureRef(view, {
      format,
      // A 1-bit printer driver dithers JPEG ringing into specks, which stop small symbols scanning.
      quality: 1,
      width: widthPx,
      height: heightPx,
      // The default unit is points on iOS and pixels on Android.
      sizeUnit: 'px',
      result: 'base64',
    }),
};
