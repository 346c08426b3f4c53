import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../components/form/Choice';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import type { OverlayState } from '../../components/ui/Overlay';
import { Sheet } from '../../components/ui/Sheet';
import { ThemedText } from '../../components/ui/ThemedText';
import { usePalette } from '../../context/ThemeContext';
import { formatSize } from '../../domain/labels/geometry';
import { countCells } from '../../domain/paper/cellGrid';
import { A4_SIZE, type Paper } from '../../domain/paper/paper';
import { PAPERS } from '../../domain/paper/paperCatalogue';
import { spacing } from '../../theme/metrics';
import type { IconName } from '../../types/icon';

const SECTIONS: { title: string; kinds: Paper['kind'][] }[] = [
  { title: 'Any label size', kinds: ['labelPrinter', 'plain'] },
  { title: 'Label sheets', kinds: ['sheet'] },
  { title: 'Rolls', kinds: ['roll'] },
];

const ICONS: Record<Paper['kind'], IconName> = {
  labelPrinter: 'printer-pos-outline',
  plain: 'file-outline',
  sheet: 'view-grid-outline',
  roll: 'label-outline',
};

interface Props extends OverlayState {
  selectedId: string;
  onSelect: (paperId: string) => void;
}

interface OptionProps {
  paper: Paper;
  isSelected: boolean;
  onPress: () => void;
}

function describePaper(paper: Paper): string {
  switch (paper.kind) {
    case 'labelPrinter':
      return 'One page per label';
    case 'plain':
      return 'Actual size, with cut lines';
    case 'roll':
      return formatSize(paper.cellSize);
    case 'sheet': {
      const pageName = paper.pageSize === A4_SIZE ? 'A4' : 'Letter';
      return `${formatSize(paper.cellSize)} · ${countCells(paper)} on ${pageName}`;
    }
  }
}

function PaperOption({ paper, isSelected, onPress }: OptionProps): ReactElement {
  const palette = usePalette();
  const description = describePaper(paper);

  return (
    <Choice
      role="radio"
      label={`${paper.name}, ${description}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <IconTile icon={ICONS[paper.kind]} tone={isSelected ? 'red' : 'navy'} />
      <View style={styles.optionText}>
        <ThemedText variant="bodyStrong">{paper.name}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {description}
        </ThemedText>
      </View>
      {isSelected && <Icon name="check" color={palette.tones.red.text} />}
    </Choice>
  );
}

export function PaperPicker({ selectedId, onSelect, ...overlayState }: Props): ReactElement {
  return (
    <Sheet title="Paper" {...overlayState}>
      {SECTIONS.map(({ title, kinds }) => (
        <View key={title} style={styles.section}>
          <ThemedText role="heading" variant="overline" color="textMuted">
            {title}
          </ThemedText>
          <Card role="radiogroup" aria-label={title} style={styles.options}>
            {PAPERS.filter(({ kind }) => kinds.includes(kind)).map((paper, index) => (
              <Fragment key={paper.id}>
                {index > 0 && <Divider />}
                <PaperOption
                  paper={paper}
                  isSelected={paper.id === selectedId}
                  onPress={() => onSelect(paper.id)}
                />
              </Fragment>
            ))}
          </Card>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.xs },
  options: { paddingVertical: spacing.xs },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  optionText: { flex: 1, gap: 2 },
});
