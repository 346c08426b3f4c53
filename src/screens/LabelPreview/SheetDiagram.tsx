import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Choice } from '../../components/form/Choice';
import { LabelBackdrop } from '../../components/labels/LabelBackdrop';
import { ThemedText } from '../../components/ui/ThemedText';
import { countCells, getCellBox } from '../../domain/paper/cellGrid';
import type { SheetPaper } from '../../domain/paper/paper';
import { radii, shadows, spacing } from '../../theme/metrics';
import { fixedColors, palettes } from '../../theme/palette';

type CellState = 'used' | 'first' | 'filled' | 'free';

// Paper is white in both themes, so the cells take their colours from the light palette.
const { outline, textMuted, tones } = palettes.light;

const NUMBER_COLORS: Record<CellState, string> = {
  used: textMuted,
  first: fixedColors.onDark,
  filled: tones.red.text,
  free: textMuted,
};

export interface SheetDiagramProps {
  sheet: SheetPaper;
  startIndex: number;
  labelCount: number;
  onSelectCell: (cellIndex: number) => void;
}

function getCellState(cellIndex: number, startIndex: number, labelCount: number): CellState {
  if (cellIndex < startIndex) {
    return 'used';
  }
  if (cellIndex === startIndex) {
    return 'first';
  }
  return cellIndex < startIndex + labelCount ? 'filled' : 'free';
}

function getCellPosition(sheet: SheetPaper, cellIndex: number): ViewStyle {
  const { widthMm: pageWidthMm, heightMm: pageHeightMm } = sheet.pageSize;
  const cell = getCellBox(sheet, cellIndex);

  return {
    left: `${(100 * cell.xMm) / pageWidthMm}%`,
    top: `${(100 * cell.yMm) / pageHeightMm}%`,
    width: `${(100 * cell.widthMm) / pageWidthMm}%`,
    height: `${(100 * cell.heightMm) / pageHeightMm}%`,
  };
}

/** The first sheet to scale, with the cells that the job fills. */
export function SheetDiagram(props: SheetDiagramProps): ReactElement {
  const { sheet, startIndex, labelCount, onSelectCell } = props;
  const aspectRatio = sheet.pageSize.widthMm / sheet.pageSize.heightMm;

  return (
    <LabelBackdrop style={styles.backdrop}>
      <View style={styles.page}>
        <View role="radiogroup" aria-label="First free label" style={{ aspectRatio }}>
          {Array.from({ length: countCells(sheet) }, (_, cellIndex) => {
            const state = getCellState(cellIndex, startIndex, labelCount);

            return (
              <Choice
                key={cellIndex}
                role="radio"
                label={`Label ${cellIndex + 1}`}
                isSelected={state === 'first'}
                onPress={() => onSelectCell(cellIndex)}
                style={[styles.target, getCellPosition(sheet, cellIndex)]}
              >
                <View style={[styles.cell, styles[state]]}>
                  <ThemedText
                    variant="small"
                    allowFontScaling={false}
                    style={{ color: NUMBER_COLORS[state] }}
                  >
                    {cellIndex + 1}
                  </ThemedText>
                </View>
              </Choice>
            );
          })}
        </View>
      </View>
    </LabelBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: spacing.md, borderRadius: radii.control },
  page: {
    width: '100%',
    maxWidth: 250,
    borderRadius: 4,
    backgroundColor: fixedColors.labelPaper,
    boxShadow: shadows.card,
  },
  target: { position: 'absolute', paddingVertical: 1.5 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  used: { borderWidth: 1, borderStyle: 'dashed', borderColor: outline },
  first: { backgroundColor: fixedColors.brand },
  filled: { borderWidth: 1, borderColor: fixedColors.brand, backgroundColor: tones.red.tint },
  free: { backgroundColor: tones.slate.tint },
});
