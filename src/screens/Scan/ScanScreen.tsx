import { type ReactElement, useState } from 'react';

import { CameraScanner } from './CameraScanner';
import { CameraUnavailable } from './CameraUnavailable';
import { CodeEntry } from './CodeEntry';
import { useCameraAccess } from './useCameraAccess';
import { useScanner } from './useScanner';

export function ScanScreen(): ReactElement {
  const scanner = useScanner();
  const { isGranted, problem, setFailure } = useCameraAccess();
  const [isTyping, setIsTyping] = useState(false);

  if (isTyping) {
    return <CodeEntry scanner={scanner} onClose={() => setIsTyping(false)} />;
  }

  if (problem !== null) {
    return (
      <CameraUnavailable
        problem={problem}
        onRetry={() => setFailure(null)}
        onTypeCode={() => setIsTyping(true)}
      />
    );
  }

  return (
    <CameraScanner
      scanner={scanner}
      hasPermission={isGranted}
      onFailure={setFailure}
      onTypeCode={() => setIsTyping(true)}
    />
  );
}
