import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useShowToast } from '../../context/ToastContext';
import type { PrintJob } from '../../domain/paper/printJob';
import {
  type CaptureLabel,
  createPdfFile,
  createPngFile,
  type LabelFile,
} from '../../services/labels/labelFiles';

type ExportTarget = 'print' | 'share';

const FAILURE_MESSAGES: Record<ExportTarget, string> = {
  print: 'Printing could not be started. Try again.',
  share: 'Sharing could not be started. Try again.',
};

interface ExportProgress {
  target: ExportTarget;
  capturedCount: number;
  totalCount: number;
}

interface LabelExport {
  /** Null unless a file is being prepared. */
  progress: ExportProgress | null;
  startExport: (target: ExportTarget) => void;
  cancelExport: () => void;
}

export function useLabelExport(job: PrintJob, captureLabel: CaptureLabel): LabelExport {
  const { printer, shareSheet, temporaryFiles } = useDependencies();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function openSystemDialog(target: ExportTarget, file: LabelFile, filePath: string) {
    if (target === 'share') {
      return shareSheet.shareFile({ filePath, mimeType: file.mimeType });
    }

    const isLandscape = job.pageLayout?.isLandscape === true;
    return printer.printPdf({ filePath, jobName: file.title, isLandscape });
  }

  async function exportLabels(target: ExportTarget, signal: AbortSignal): Promise<void> {
    const totalCount = job.printableContents.length;
    const onProgress = (capturedCount: number) =>
      setProgress({ target, capturedCount, totalCount });
    const createFile = target === 'share' && job.labelCount === 1 ? createPngFile : createPdfFile;

    onProgress(0);
    const file = await createFile(job, { captureLabel, signal, onProgress });
    if (!file) {
      return;
    }

    const filePath = await temporaryFiles.writeFile(file.fileName, file.base64Content);
    if (!signal.aborted) {
      setProgress(null);
      await openSystemDialog(target, file, filePath);
    }
  }

  function startExport(target: ExportTarget): void {
    if (controllerRef.current) {
      return;
    }

    controllerRef.current = new AbortController();
    exportLabels(target, controllerRef.current.signal)
      .catch((error: unknown) => {
        console.error(`Failed to ${target} a job with labelCount ${job.labelCount}`, error);
        showToast({ kind: 'error', message: FAILURE_MESSAGES[target] });
      })
      .finally(() => {
        controllerRef.current = null;
        setProgress(null);
      });
  }

  return { progress, startExport, cancelExport: () => controllerRef.current?.abort() };
}
