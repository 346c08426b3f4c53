import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera as VisionCamera, useCameraDevice } from 'react-native-vision-camera';

import { NativeCameraView } from '../../../src/services/native/NativeCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

const backCamera = { id: '0', hasTorch: true, neutralZoom: 2 };
const imageSize = { width: 1920, height: 1080 };
const props = {
  isActive: true,
  isTorchOn: false,
  onDecode: jest.fn(),
  onReady: jest.fn(),
  onFailure: jest.fn(),
};

function getLibraryProps() {
  return jest.mocked(VisionCamera).mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useCameraDevice).mockReturnValue(backCamera);
});

describe('scanning', () => {
  it('requests the seven supported symbologies', () => {
    render(<NativeCameraView {...props} />);

    expect(getLibraryProps().codeScanner).toMatchObject({
      codeTypes: ['qr', 'code-128', 'code-39', 'ean-13', 'ean-8', 'upc-a', 'data-matrix'],
    });
  });

  it('reports a decoded value', () => {
    render(<NativeCameraView {...props} />);

    getLibraryProps().codeScanner.onCodeScanned([{ type: 'qr', value: 'IT-00042' }], imageSize);

    expect(props.onDecode).toHaveBeenCalledWith('IT-00042');
  });

  it('ignores a symbol that has no text value', () => {
    render(<NativeCameraView {...props} />);

    getLibraryProps().codeScanner.onCodeScanned([{ type: 'qr' }], imageSize);

    expect(props.onDecode).not.toHaveBeenCalled();
  });
});

describe('lens', () => {
  it.each([
    ['ios', { physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'] }],
    ['android', undefined],
  ] as const)('selects the back camera on %s with the filter %j', (platform, expectedFilter) => {
    jest.replaceProperty(Platform, 'OS', platform);

    render(<NativeCameraView {...props} />);

    expect(useCameraDevice).toHaveBeenCalledWith('back', expectedFilter);
  });

  it('starts at the zoom factor of the main lens', () => {
    render(<NativeCameraView {...props} />);

    expect(getLibraryProps().zoom).toBe(backCamera.neutralZoom);
  });
});

describe('torch', () => {
  it.each([true, false])('reports hasTorch = %s once the session is ready', hasTorch => {
    jest.mocked(useCameraDevice).mockReturnValue({ ...backCamera, hasTorch });
    render(<NativeCameraView {...props} />);

    getLibraryProps().onInitialized();

    expect(props.onReady).toHaveBeenCalledWith({ hasTorch });
  });

  it.each([
    { isActive: true, hasTorch: true, expected: 'on' },
    { isActive: false, hasTorch: true, expected: 'off' },
    { isActive: true, hasTorch: false, expected: 'off' },
  ])(
    'is $expected when switched on with isActive = $isActive and hasTorch = $hasTorch',
    ({ isActive, hasTorch, expected }) => {
      jest.mocked(useCameraDevice).mockReturnValue({ ...backCamera, hasTorch });
      render(<NativeCameraView {...props} isTorchOn isActive={isActive} />);

      act(() => getLibraryProps().onStarted());

      expect(getLibraryProps().torch).toBe(expected);
    },
  );

  it('is off until the session has started', () => {
    render(<NativeCameraView {...props} isTorchOn />);

    expect(getLibraryProps().torch).toBe('off');
  });

  it('is off after the session has stopped', () => {
    render(<NativeCameraView {...props} isTorchOn />);
    act(() => getLibraryProps().onStarted());

    act(() => getLibraryProps().onStopped());

    expect(getLibraryProps().torch).toBe('off');
  });
});

describe('failures', () => {
  it('reports a missing camera when none is listed within 2 seconds', () => {
    jest.mocked(useCameraDevice).mockReturnValue(undefined);
    render(<NativeCameraView {...props} />);

    act(() => jest.advanceTimersByTime(2000));

    expect(props.onFailure).toHaveBeenCalledWith('missing');
  });

  it('reports no failure when the camera is listed after 1 second', () => {
    jest.mocked(useCameraDevice).mockReturnValue(undefined);
    const { rerender } = render(<NativeCameraView {...props} />);
    act(() => jest.advanceTimersByTime(1000));

    jest.mocked(useCameraDevice).mockReturnValue(backCamera);
    rerender(<NativeCameraView {...props} />);
    act(() => jest.advanceTimersByTime(2000));

    expect(props.onFailure).not.toHaveBeenCalled();
  });

  it('reports a session error as a failed camera', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    render(<NativeCameraView {...props} />);

    getLibraryProps().onError({ code: 'device/camera-already-in-use' });

    expect(props.onFailure).toHaveBeenCalledWith('failed');
  });
});
