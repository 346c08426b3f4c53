import type { RollPaper } from './paper';

export const ROLLS: RollPaper[] = [
  {
    kind: 'roll',
    id: 'brother-dk-11201',
    name: 'Brother DK-11201',
    cellSize: { widthMm: 90, heightMm: 29 },
    printableSize: { widthMm: 83.9, heightMm: 25.9 },
    isRotated: true,
  },
  {
    kind: 'roll',
    id: 'brother-dk-11209',
    name: 'Brother DK-11209',
    cellSize: { widthMm: 62, heightMm: 29 },
    printableSize: { widthMm: 58.9, heightMm: 22.9 },
    isRotated: false,
  },
  {
    kind: 'roll',
    id: 'dymo-30334',
    name: 'Dymo 30334 / 11354',
    cellSize: { widthMm: 57.15, heightMm: 31.75 },
    printableSize: { widthMm: 55.1, heightMm: 28.7 },
    isRotated: false,
  },
  {
    kind: 'roll',
    id: 'dymo-30336',
    name: 'Dymo 30336',
    cellSize: { widthMm: 54, heightMm: 25.4 },
    printableSize: { widthMm: 50.2, heightMm: 22.9 },
    isRotated: true,
  },
  {
    kind: 'roll',
    id: 'dymo-99012',
    name: 'Dymo 99012',
    cellSize: { widthMm: 88.6, heightMm: 35.7 },
    printableSize: { widthMm: 81.4, heightMm: 33.2 },
    isRotated: true,
  },
  {
    kind: 'roll',
    id: 'zebra-2x1',
    name: 'Zebra 2 × 1 in',
    cellSize: { widthMm: 50.8, heightMm: 25.4 },
    // The printable area depends on the printer model, so only the default margins apply.
    printableSize: { widthMm: 50.8, heightMm: 25.4 },
    isRotated: false,
  },
];
