import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ThemedText } from '../../components/ui/ThemedText';
import type { PrintJob } from '../../domain/paper/printJob';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { formatCount } from '../../utils/formatNumber';
import { ExportProgress } from './ExportProgress';
import { useLabelCapture } from './useLabelCapture';
import { useLabelExport } from './useLabelExport';

interface Props {
  job: PrintJob;
}

function describeJob({
  labelCount,
  skippedAssetCount,
  pageLayout,
  paper,
}: PrintJob): string | null {
  if (!pageLayout) {
    return `Too large to print on ${paper.name}`;
  }
  if (labelCount + skippedAssetCount === 1) {
    return null;
  }

  const { pageCount } = pageLayout;
  const output = `${formatCount(labelCount, 'label')} on ${formatCount(pageCount, 'page')}`;
  if (skippedAssetCount === 0) {
    return output;
  }
  return `${output} · ${formatCount(skippedAssetCount, 'asset')} skipped`;
}

/** Owns the export's state, so that a progress update does not re-render the whole screen. */
export function ExportFooter({ job }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { captureSurface, captureLabel } = useLabelCapture();
  const { progress, startExport, cancelExport } = useLabelExport(job, captureLabel);

  const summary = describeJob(job);
  const isBatchRunning = progress !== null && progress.totalCount > 1;
  const canPrint = job.labelCount > 0 && job.pageLayout !== null;
  const canShare = canPrint || job.labelCount === 1;

  return (
    <>
      {captureSurface}
      {isBatchRunning && <View style={styles.touchBlocker} />}
      <ScreenFooter>
        {summary !== null && (
          <ThemedText variant="caption" color="textSecondary" style={styles.summary}>
            {summary}
          </ThemedText>
        )}

        {isBatchRunning ? (
          <ExportProgress {...progress} onCancel={cancelExport} />
        ) : (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="share-variant-outline"
              label="Share"
              isBusy={progress?.target === 'share'}
              isDisabled={!canShare}
              onPress={() => startExport('share')}
              style={styles.button}
            />
            <Button
              icon="printer-outline"
              label="Print"
              isBusy={progress?.target === 'print'}
              isDisabled={!canPrint}
              onPress={() => startExport('print')}
              style={styles.button}
            />
          </View>
        )}
      </ScreenFooter>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // Covers the options, because a change would not reach the job that is running.
    touchBlocker: { ...StyleSheet.absoluteFill, opacity: 0.6, backgroundColor: palette.page },
    summary: { marginVertical: -3, textAlign: 'center' },
    buttons: { flexDirection: 'row', gap: 10 },
    button: { flex: 1 },
  });
