import { createLabelLayout, type LabelLayout } from '../../domain/labels/labelLayout';
import type { PrintJob } from '../../domain/paper/printJob';
import type { ShareRequest } from '../device/ShareSheet';
import type { ImageFormat } from '../device/ViewCapture';
import { createLabelPdf } from './labelPdf';

export interface LabelFile {
  title: string;
  fileName: string;
  mimeType: ShareRequest['mimeType'];
  base64Content: string;
}

/** Resolves to the base64-encoded image of one label. */
export type CaptureLabel = (layout: LabelLayout, format: ImageFormat) => Promise<string>;

interface ExportContext {
  captureLabel: CaptureLabel;
  signal: AbortSignal;
  onProgress: (capturedCount: number) => void;
}

function getTitle({ printableContents, labelCount }: PrintJob): string {
  const [firstContent, secondContent] = printableContents;

  return firstContent && !secondContent ? `Label ${firstContent.code}` : `${labelCount} labels`;
}

/** A code may contain `/`, `%` or `#`, which have a meaning in a path or a file URL. */
function createFileName(title: string, extension: string): string {
  return `${title.replace(/[^\w-]+/g, '-')}.${extension}`;
}

/** Resolves to null when `signal` aborts. */
export async function createPdfFile(
  job: PrintJob,
  { captureLabel, signal, onProgress }: ExportContext,
): Promise<LabelFile | null> {
  const { design, printableContents, margins, copyCount, paper, pageLayout } = job;
  if (!pageLayout) {
    throw new RangeError(`job.design must fit the cells of paper ${paper.id}`);
  }

  const title = getTitle(job);
  const pdf = await createLabelPdf(title, pageLayout);

  // One label at a time, because each bitmap takes up to 23 MB.
  for (const [index, content] of printableContents.entries()) {
    const jpeg = await captureLabel(createLabelLayout(design, content, margins), 'jpg');
    if (signal.aborted) {
      return null;
    }

    await pdf.addLabel(jpeg, copyCount);
    onProgress(index + 1);
  }

  return {
    title,
    fileName: createFileName(title, 'pdf'),
    mimeType: 'application/pdf',
    base64Content: await pdf.encodeAsBase64(),
  };
}

export async function createPngFile(
  job: PrintJob,
  { captureLabel }: ExportContext,
): Promise<LabelFile> {
  const [content] = job.printableContents;
  if (!content) {
    throw new RangeError(`job.labelCount must be 1, received ${job.labelCount}`);
  }

  const title = getTitle(job);
  return {
    title,
    fileName: createFileName(title, 'png'),
    mimeType: 'image/png',
    base64Content: await captureLabel(createLabelLayout(job.design, content, job.margins), 'png'),
  };
}
