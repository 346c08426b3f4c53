import { useSyncExternalStore } from 'react';

import type { CameraFailure } from '../../../src/services/device/Camera';

/** The conditions that a phone's owner and surroundings control. */
interface SimulatorState {
  isOffline: boolean;
  cameraPermission: PermissionState;
  cameraFailure: CameraFailure | null;
  /** An image that the camera sees in place of the webcam's picture, until it has been scanned. */
  cameraImageUrl: string | null;
}

interface Simulator {
  getState: () => SimulatorState;
  setState: (changes: Partial<SimulatorState>) => void;
  subscribe: (listener: () => void) => () => void;
}

declare global {
  interface Window {
    simulator?: Simulator;
  }
}

function createSimulator(): Simulator {
  const listeners = new Set<() => void>();
  let state: SimulatorState = {
    isOffline: false,
    cameraPermission: 'prompt',
    cameraFailure: null,
    cameraImageUrl: null,
  };

  return {
    getState: () => state,
    setState: changes => {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const isFramed = window.frameElement !== null;

// The control panel and the app in its iframe share the outer window's instance.
const outerWindow = isFramed ? window.parent : window;
outerWindow.simulator ??= createSimulator();

export const { simulator } = outerWindow;

export function useSimulatorState(): SimulatorState {
  return useSyncExternalStore(simulator.subscribe, simulator.getState);
}
