import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import type { ScanMode, Scanner } from './useScanner';

const OPTIONS: { value: ScanMode; label: string }[] = [
  { value: 'single', label: 'One asset' },
  { value: 'multiple', label: 'Several' },
];

interface Props {
  scanner: Scanner;
  isOverCamera?: boolean;
}

export function ModeSwitch({ scanner, isOverCamera }: Props): ReactElement {
  return (
    <SegmentedControl
      label="Scan mode"
      options={OPTIONS}
      value={scanner.mode}
      onChange={scanner.setMode}
      isOverCamera={isOverCamera}
    />
  );
}
