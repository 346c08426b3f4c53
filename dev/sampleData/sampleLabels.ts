import { featuredAssets } from './featuredAssets';

/** The supported symbologies, by their bwip-js encoder names. */
type Symbology = 'qrcode' | 'code128' | 'code39' | 'ean13' | 'ean8' | 'upca' | 'datamatrix';

export interface SampleLabel {
  title: string;
  symbology: Symbology;
  value: string;
}

const { laptop, multimeter, minimal, projector, drill, monitor, sharedSerialCamera } =
  featuredAssets;

export const sampleLabels: SampleLabel[] = [
  { title: 'QR', symbology: 'qrcode', value: laptop.code },
  { title: 'Code 128', symbology: 'code128', value: multimeter.code },
  { title: 'Code 39', symbology: 'code39', value: minimal.code },
  { title: 'EAN-13', symbology: 'ean13', value: projector.barcode_values },
  { title: 'EAN-8', symbology: 'ean8', value: drill.barcode_values },
  { title: 'UPC-A', symbology: 'upca', value: monitor.barcode_values },
  { title: 'Data Matrix', symbology: 'datamatrix', value: laptop.serial_number },
  { title: 'Shared serial', symbology: 'code128', value: sharedSerialCamera.serial_number },
  { title: 'Old web link', symbology: 'qrcode', value: `https://old.example/ht/${laptop.code}` },
  { title: 'Unknown code', symbology: 'qrcode', value: 'AST-999999' },
];
