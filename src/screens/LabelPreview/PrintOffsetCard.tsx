import type { ReactElement } from 'react';

import { Stepper } from '../../components/form/Stepper';
import { ThemedText } from '../../components/ui/ThemedText';
import { TitledCard } from '../../components/ui/TitledCard';
import { useSettings } from '../../context/SettingsContext';

const OFFSET_RANGE_MM = { min: -5, max: 5, step: 0.5 };

function formatOffset(offsetMm: number): string {
  const distance = `${Math.abs(offsetMm).toFixed(1)} mm`;
  if (offsetMm === 0) {
    return `±${distance}`;
  }
  return offsetMm > 0 ? `+${distance}` : `−${distance}`;
}

export function PrintOffsetCard(): ReactElement {
  const { settings, updateSettings } = useSettings();

  return (
    <TitledCard title="Alignment">
      <ThemedText variant="caption" color="textMuted">
        If the print misses the labels, shift it. Plus moves it right (X) or down (Y).
      </ThemedText>
      <Stepper
        label="X offset"
        value={settings.printOffsetXMm}
        {...OFFSET_RANGE_MM}
        formatValue={formatOffset}
        onChange={printOffsetXMm => updateSettings({ printOffsetXMm })}
      />
      <Stepper
        label="Y offset"
        value={settings.printOffsetYMm}
        {...OFFSET_RANGE_MM}
        formatValue={formatOffset}
        onChange={printOffsetYMm => updateSettings({ printOffsetYMm })}
      />
    </TitledCard>
  );
}
