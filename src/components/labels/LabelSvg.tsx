import { memo, type ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { convertToPixels } from '../../domain/labels/geometry';
import type { LabelLayout } from '../../domain/labels/labelLayout';
import { QR_ERROR_CORRECTION_LEVEL } from '../../domain/labels/symbols';
import type { LabelFontFamily } from '../../domain/labels/textMetrics';
import { fixedColors } from '../../theme/palette';

// On iOS, react-native-svg selects a family's face by weight, and the default is Regular.
const FONT_WEIGHTS: Record<LabelFontFamily, string> = {
  'Inter-Medium': '500',
  'Inter-Bold': '700',
  'JetBrainsMono-SemiBold': '600',
};

interface Props {
  layout: LabelLayout;
}

function createBarsPath(runLengths: number[], moduleWidth: number, height: number): string {
  let path = '';
  let x = 0;

  for (const [index, runLength] of runLengths.entries()) {
    const width = runLength * moduleWidth;
    const isBar = index % 2 === 0;
    if (isBar) {
      path += `M${x} 0h${width}v${height}h${-width}z`;
    }
    x += width;
  }

  return path;
}

function SymbolShape({ layout: { symbol, symbolBox, moduleMm } }: Props): ReactElement {
  const height = convertToPixels(symbolBox.heightMm);

  if (symbol.codeType === 'qr') {
    return <QRCode value={symbol.value} size={height} ecl={QR_ERROR_CORRECTION_LEVEL} />;
  }

  const barsPath = createBarsPath(symbol.runLengths, convertToPixels(moduleMm), height);
  return <Path d={barsPath} fill={fixedColors.labelInk} />;
}

/** Fills its parent. One SVG unit is one pixel of a capture. */
export const LabelSvg = memo(function LabelSvg({ layout }: Props): ReactElement {
  const { symbolBox, quietZoneBox, textLines } = layout;
  const width = convertToPixels(layout.widthMm);
  const height = convertToPixels(layout.heightMm);
  const symbolOrigin = `${convertToPixels(symbolBox.xMm)} ${convertToPixels(symbolBox.yMm)}`;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={fixedColors.labelPaper} />

      {textLines.map((line, index) => (
        <Text
          key={index}
          x={convertToPixels(line.xMm)}
          y={convertToPixels(line.yMm)}
          fontFamily={line.font.family}
          fontWeight={FONT_WEIGHTS[line.font.family]}
          fontSize={convertToPixels(line.font.sizeMm)}
          textAnchor={line.anchor}
          fill={fixedColors.labelInk}
        >
          {line.text}
        </Text>
      ))}

      {/* Drawn over the text, because the size of a system font's glyph is only an estimate. */}
      <Rect
        x={convertToPixels(quietZoneBox.xMm)}
        y={convertToPixels(quietZoneBox.yMm)}
        width={convertToPixels(quietZoneBox.widthMm)}
        height={convertToPixels(quietZoneBox.heightMm)}
        fill={fixedColors.labelPaper}
      />
      <G transform={`translate(${symbolOrigin})`}>
        <SymbolShape layout={layout} />
      </G>
    </Svg>
  );
});
