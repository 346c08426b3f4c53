import { type ReactElement, useEffect, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { LabelSvg } from '../../components/labels/LabelSvg';
import { useDependencies } from '../../context/DependenciesContext';
import type { LabelLayout } from '../../domain/labels/labelLayout';
import type { CaptureOptions } from '../../services/device/ViewCapture';
import { fixedColors } from '../../theme/palette';

export interface CaptureRequest {
  id: number;
  layout: LabelLayout;
  options: CaptureOptions;
  resolve: (image: Promise<string>) => void;
}

interface Props {
  request: CaptureRequest;
}

/** Draws one label off screen and resolves the request with its image. */
export function CaptureSurface({ request }: Props): ReactElement {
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

const styles = StyleSheet.create({
  // A transparent view is captured blank, so this one is hidden by its position.
  surface: { position: 'absolute', top: 0, left: -10_000, backgroundColor: fixedColors.labelPaper },
});
