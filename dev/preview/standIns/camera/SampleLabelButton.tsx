import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { CameraImagePicker } from '../../simulator/CameraImagePicker';
import { showSystemSheet } from '../../simulator/systemSheet';

function openPicker(): void {
  void showSystemSheet('Sample labels', <CameraImagePicker />);
}

/** The portal puts the button above the overlay that the app draws on the camera. */
export function SampleLabelButton(): ReactElement {
  return createPortal(
    <div className="controls sample-label-button">
      <button className="chip" onClick={openPicker}>
        No webcam? Try a sample
      </button>
    </div>,
    document.body,
  );
}
