import { toBuffer } from 'bwip-js';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

/** Returns a one-frame Y4M video of a QR code, which Chromium can play as its webcam. */
export async function createQrVideo(text: string) {
  const symbol = await toBuffer({ bcid: 'qrcode', text, padding: 20, backgroundcolor: 'FFFFFF' });
  const lumaPlane = await sharp(symbol)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);

  return Buffer.concat([header, lumaPlane, chromaPlanes]);
}
