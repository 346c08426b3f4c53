import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Stepper } from '../../components/form/Stepper';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { formatSize, type Size } from '../../domain/labels/geometry';
import { getCellGrid } from '../../domain/paper/cellGrid';
import { shrinkToPaper } from '../../domain/paper/paperFit';
import { MAX_LABEL_COUNT, type PrintJob } from '../../domain/paper/printJob';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { PaperPicker } from './PaperPicker';

interface Props {
  job: PrintJob;
  assetCount: number;
  onSelectPaper: (paperId: string) => void;
  onChangeCopyCount: (copyCount: number) => void;
  onResize: (size: Size) => void;
}

function describeOversize({ design, paper }: PrintJob): string {
  const cellSize = formatSize(getCellGrid(paper, design).cellSize);

  return `This label is ${formatSize(design)}, but ${paper.name} labels are ${cellSize}.`;
}

export function PaperCard(props: Props): ReactElement {
  const { job, assetCount, onSelectPaper, onChangeCopyCount, onResize } = props;
  const { design, paper } = job;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectPaper(paperId: string): void {
    onSelectPaper(paperId);
    setIsPickerVisible(false);
  }

  return (
    <>
      {!job.pageLayout && (
        <Notice
          kind="error"
          message={describeOversize(job)}
          action={{
            label: 'Fit to paper',
            onPress: () => onResize(shrinkToPaper(design, paper)),
          }}
        />
      )}

      <Card style={styles.card}>
        <Touchable
          role="button"
          aria-label={`Paper: ${paper.name}`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.paperRow}
        >
          <ThemedText variant="bodyStrong">Paper</ThemedText>
          <ThemedText color="textMuted" style={styles.paperName}>
            {paper.name}
          </ThemedText>
          <Icon name="chevron-right" />
        </Touchable>
        <Divider />
        <Stepper
          label="Copies"
          value={job.copyCount}
          min={1}
          max={Math.floor(MAX_LABEL_COUNT / assetCount)}
          onChange={onChangeCopyCount}
        />
      </Card>

      <PaperPicker
        selectedId={paper.id}
        isVisible={isPickerVisible}
        onSelect={selectPaper}
        onRequestClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 10, paddingBottom: spacing.md },
  paperRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  paperName: { flex: 1, textAlign: 'right' },
});
