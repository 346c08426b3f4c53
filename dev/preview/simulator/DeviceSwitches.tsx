import './controls.css';

import type { ReactElement } from 'react';

import { simulator, useSimulatorState } from './simulator';

export function DeviceSwitches(): ReactElement {
  const { isOffline, cameraPermission } = useSimulatorState();

  return (
    <>
      <Switch
        label="Offline"
        isChecked={isOffline}
        onChange={isChecked => simulator.setState({ isOffline: isChecked })}
      />
      <Switch
        label="Camera permission"
        isChecked={cameraPermission !== 'denied'}
        onChange={isChecked =>
          simulator.setState({ cameraPermission: isChecked ? 'granted' : 'denied' })
        }
      />
    </>
  );
}

interface SwitchProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Switch({ label, isChecked, onChange }: SwitchProps): ReactElement {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
