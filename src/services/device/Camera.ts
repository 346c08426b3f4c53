import type { ComponentType } from 'react';

interface CameraCapabilities {
  hasTorch: boolean;
}

/** `missing`: the device has no camera. `failed`: it has one that did not start or has stopped. */
export type CameraFailure = 'missing' | 'failed';

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame in which a supported symbol is decoded. */
  onDecode: (value: string) => void;
  onReady: (capabilities: CameraCapabilities) => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface Camera {
  /** Reads the permission without showing a prompt. */
  hasPermission: () => boolean;
  /** Shows the system prompt if the platform still allows one; resolves to true when granted. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent with the live picture. */
  View: ComponentType<CameraViewProps>;
}
