import './camera.css';

import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { CameraViewProps } from '../../../../src/services/device/Camera';
import { isFramed, simulator, useSimulatorState } from '../../simulator/simulator';
import { decodeFrame } from './decodeFrame';
import { SampleLabelButton } from './SampleLabelButton';
import { useWebcam } from './webcam';

const FRAME_INTERVAL_MS = 200;

/** Long enough to see the image in the viewfinder before the app reacts to it. */
const IMAGE_DISPLAY_MS = 700;

export function CameraView({
  isActive,
  isTorchOn,
  onDecode,
  onReady,
  onFailure,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const webcamStatus = useWebcam(videoRef, isActive);
  const { cameraFailure, cameraImageUrl } = useSimulatorState();

  const reportStatus = useEffectEvent(() =>
    cameraFailure ? onFailure(cameraFailure) : onReady({ hasTorch: true }),
  );
  useEffect(() => reportStatus(), [cameraFailure]);

  const scanFrame = useEffectEvent(async (source: HTMLImageElement | HTMLVideoElement | null) => {
    const value = source && (await decodeFrame(source));
    if (value) {
      onDecode(value);
    }
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }

    if (cameraImageUrl) {
      const timer = setTimeout(() => {
        void scanFrame(imageRef.current).finally(() =>
          simulator.setState({ cameraImageUrl: null }),
        );
      }, IMAGE_DISPLAY_MS);
      return () => clearTimeout(timer);
    }

    const timer = setInterval(() => void scanFrame(videoRef.current), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, cameraImageUrl]);

  const needsImage = isActive && webcamStatus === 'unavailable' && !cameraImageUrl;

  return (
    <div className="camera" data-torch={isTorchOn}>
      <video ref={videoRef} aria-hidden autoPlay muted playsInline />
      {cameraImageUrl && <img ref={imageRef} src={cameraImageUrl} alt="In front of the camera" />}
      {needsImage && !isFramed && <SampleLabelButton />}
    </div>
  );
}
