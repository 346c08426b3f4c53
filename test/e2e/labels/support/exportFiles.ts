import type { AppDriver } from '../../../../dev/automation/AppDriver';

export async function printPdf(app: AppDriver): Promise<Buffer> {
  await app.pressButton('Print');
  return (await app.receiveFile('Print dialog')).content;
}

export async function sharePng(app: AppDriver): Promise<Buffer> {
  await app.pressButton('Share');
  return (await app.receiveFile('Share sheet')).content;
}
