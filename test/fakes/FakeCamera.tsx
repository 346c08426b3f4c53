import { useEffect } from 'react';
import { View } from 'react-native';

import type { Camera, CameraFailure, CameraViewProps } from '../../src/services/device/Camera';

export class FakeCamera implements Camera {
  isGranted = true;
  /** What the user chooses in the system's permission prompt. */
  promptResult = Promise.resolve(false);
  hasTorch = true;
  failure: CameraFailure | null = null;
  /** The props of the mounted view. */
  viewProps: CameraViewProps | null = null;

  hasPermission = () => this.isGranted;

  requestPermission = jest.fn(async () => {
    this.isGranted = await this.promptResult;
    return this.isGranted;
  });

  View = (props: CameraViewProps) => {
    useEffect(() => {
      this.viewProps = props;
      return () => {
        this.viewProps = null;
      };
    });

    useEffect(() => {
      if (this.failure) {
        props.onFailure(this.failure);
      } else {
        props.onReady({ hasTorch: this.hasTorch });
      }
    }, []);

    return <View testID="camera-view" />;
  };
}
