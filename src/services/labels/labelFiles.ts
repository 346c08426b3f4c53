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

export interface ExportContext {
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

/** Captures one label at a time, because each bitmap takes up to 23 MB. Stops when aborted. */
async function captureImages(
  { design, printableContents, margins }: PrintJob,
  format: ImageFormat,
  { captureLabel, signal, onProgress }: ExportContext,
): Promise<string[]> {
  const images: string[] = [];

  for (const content of printableContents) {
    images.push(await captureLabel(createLabelLayout(design, content, margins), format));
    if (signal.aborted) {
      break;
    }
    onProgress(images.length);
  }

  return images;
}

/** Resolves to null when `context.signal` aborts. */
export async function createPdfFile(
  job: PrintJob,
  context: ExportContext,
): Promise<LabelFile | null> {
  const { pageLayout, copyCount, paper } = job;
  if (!pageLayout) {
    throw new RangeError(`job.design must fit the cells of paper ${paper.id}`);
  }

  const images = await captureImages(job, 'jpg', context);
  if (context.signal.aborted) {
    return null;
  }

  const title = getTitle(job);
  return {
    title,
    fileName: createFileName(title, 'pdf'),
    mimeType: 'application/pdf',
    base64Content: await createLabelPdf({ title, pageLayout, images, copyCount }),
  };
}

export async function createPngFile(job: PrintJob, context: ExportContext): Promise<LabelFile> {
  const [base64Content] = await captureImages(job, 'png', context);
  if (base64Content === undefined) {
    throw new RangeError(`job.labelCount must be 1, received ${job.labelCount}`);
  }

  const title = getTitle(job);
  return { title, fileName: createFileName(title, 'png'), mimeType: 'image/png', base64Content };
}
