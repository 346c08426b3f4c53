import { useEffect, useState, type RefObject } from 'react';

type WebcamStatus = 'starting' | 'live' | 'unavailable';

async function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeWebcam(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** False on a machine without a webcam, where images can still be scanned. */
export async function isWebcamDenied(): Promise<boolean> {
  try {
    closeWebcam(await openWebcam());
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError';
  }
}

/** Plays the webcam in the video element while `isActive` is true. */
export function useWebcam(
  videoRef: RefObject<HTMLVideoElement | null>,
  isActive: boolean,
): WebcamStatus {
  const [status, setStatus] = useState<WebcamStatus>('starting');

  useEffect(() => {
    if (!isActive) {
      return;
    }

    // Missing, busy and denied webcams all leave the sample labels as the only source.
    const streamPromise = openWebcam().catch(() => null);

    void streamPromise.then(stream => {
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
        setStatus(stream ? 'live' : 'unavailable');
      }
    });

    return () => void streamPromise.then(stream => stream && closeWebcam(stream));
  }, [videoRef, isActive]);

  return status;
}
