import { type ReactElement, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { LabelSvg } from '../../components/labels/LabelSvg';
import { useDependencies } from '../../context/DependenciesContext';
import { convertToPixels } from '../../domain/labels/geometry';
import type { LabelLayout } from '../../domain/labels/labelLayout';
import type { CaptureOptions } from '../../services/device/ViewCapture';
import type { CaptureLabel } from '../../services/labels/labelFiles';
import { fixedColors } from '../../theme/palette';

interface CaptureRequest {
  layout: LabelLayout;
  options: CaptureOptions;
  resolve: (image: Promise<string>) => void;
}

interface LabelCapture {
  /** The off-screen view that `captureLabel` draws in. The screen must render it. */
  captureSurface: ReactElement | null;
  captureLabel: CaptureLabel;
}

function CaptureSurface({ request }: { request: CaptureRequest }): ReactElement {
  const { viewCapture } = useDependencies();
  const viewRef = useRef<View>(null);

  // Native views mount on the UI thread after React commits, so the capture waits one frame.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) {
        request.resolve(viewCapture.captureView(viewRef.current, request.options));
      }
    });

    return () => cancelAnimationFrame(frameId);
  }, [request, viewCapture]);

  // Android scales a capture after drawing it, so the view must already have the output's size.
  const width = request.options.widthPx / PixelRatio.get();
  const height = request.options.heightPx / PixelRatio.get();

  return (
    <View
      ref={viewRef}
      testID="capture-surface"
      aria-hidden
      collapsable={false}
      style={[styles.surface, { width, height }]}
    >
      <LabelSvg layout={request.layout} />
    </View>
  );
}

export function useLabelCapture(): LabelCapture {
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  const captureLabel: CaptureLabel = (layout, format) => {
    const options = {
      format,
      widthPx: convertToPixels(layout.widthMm),
      heightPx: convertToPixels(layout.heightMm),
    };
    const image = new Promise<string>(resolve => setRequest({ layout, options, resolve }));

    return image.finally(() => setRequest(null));
  };

  return { captureSurface: request && <CaptureSurface request={request} />, captureLabel };
}

const styles = StyleSheet.create({
  // A transparent view is captured blank, so this one is hidden by its position.
  surface: { position: 'absolute', top: 0, left: -10_000, backgroundColor: fixedColors.labelPaper },
});
