import './controls.css';

import type { ChangeEvent, ReactElement } from 'react';

import { sampleLabels } from '../../sampleData/sampleLabels';
import { createLabelImageUrl } from './labelImage';
import { simulator } from './simulator';

function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
  const file = target.files?.[0];
  if (file) {
    simulator.setState({ cameraImageUrl: URL.createObjectURL(file) });
    target.form?.requestSubmit();
  }

  // Without this, choosing the same file again fires no event.
  target.value = '';
}

/** A dialog form, so that a choice also closes the sheet that contains it. */
export function CameraImagePicker(): ReactElement {
  return (
    <form method="dialog" className="chips">
      {sampleLabels.map(label => (
        <button
          key={label.title}
          className="chip"
          title={label.value}
          onClick={() => simulator.setState({ cameraImageUrl: createLabelImageUrl(label) })}
        >
          {label.title}
        </button>
      ))}
      <label className="chip">
        Choose an image…
        <input type="file" accept="image/png, image/jpeg, image/webp" onChange={handleFileChange} />
      </label>
    </form>
  );
}
