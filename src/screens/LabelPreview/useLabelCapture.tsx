import { type ReactElement, useRef, useState } from 'react';

import { convertToPixels } from '../../domain/labels/geometry';
import type { CaptureLabel } from '../../services/labels/labelFiles';
import { type CaptureRequest, CaptureSurface } from './CaptureSurface';

interface LabelCapture {
  /** The off-screen view that `captureLabel` draws in. The screen must render it. */
  captureSurface: ReactElement | null;
  captureLabel: CaptureLabel;
}

export function useLabelCapture(): LabelCapture {
  const [request, setRequest] = useState<CaptureRequest | null>(null);
  const requestCountRef = useRef(0);

  const captureLabel: CaptureLabel = (layout, format) => {
    requestCountRef.current += 1;

    const id = requestCountRef.current;
    const options = {
      format,
      widthPx: convertToPixels(layout.widthMm),
      heightPx: convertToPixels(layout.heightMm),
    };
    const image = new Promise<string>(resolve => setRequest({ id, layout, options, resolve }));

    return image.finally(() => setRequest(null));
  };

  // A new native view per request cannot show the previous label's cached bitmap.
  const captureSurface = request && <CaptureSurface key={request.id} request={request} />;

  return { captureSurface, captureLabel };
}
