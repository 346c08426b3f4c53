import type { ReactElement } from 'react';

import { Stepper } from '../../components/form/Stepper';
import { ThemedText } from '../../components/ui/ThemedText';
import { TitledCard } from '../../components/ui/TitledCard';
import { countCells } from '../../domain/paper/cellGrid';
import { SheetDiagram, type SheetDiagramProps } from './SheetDiagram';

export function StartCellCard(props: SheetDiagramProps): ReactElement {
  const { sheet, startIndex, onSelectCell } = props;

  return (
    <TitledCard title="First sheet">
      <ThemedText variant="caption" color="textMuted">
        Some labels already used? Tap the first free one.
      </ThemedText>
      <SheetDiagram {...props} />
      <Stepper
        label="First label"
        value={startIndex + 1}
        min={1}
        max={countCells(sheet)}
        onChange={cellNumber => onSelectCell(cellNumber - 1)}
      />
    </TitledCard>
  );
}
