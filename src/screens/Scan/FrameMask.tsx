import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';

const RADIUS = radii.sheet;
const BRACKET_LENGTH = 44;
const CORNER_ARC = `A${RADIUS} ${RADIUS} 0 0 1`;
/** Larger than any screen; the SVG clips it. */
const SCREEN_PATH = 'M0 0H4000V4000H0Z';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Props {
  frame: Frame;
}

/** Darkens the picture outside the frame, and draws a bracket on each corner. */
export function FrameMask({ frame: { left, top, width, height } }: Props): ReactElement {
  const right = left + width;
  const bottom = top + height;

  // Clockwise from the top left. Joined by lines they outline the frame; apart, they are brackets.
  const corners = [
    `${left} ${top + BRACKET_LENGTH} V${top + RADIUS}
      ${CORNER_ARC} ${left + RADIUS} ${top} H${left + BRACKET_LENGTH}`,
    `${right - BRACKET_LENGTH} ${top} H${right - RADIUS}
      ${CORNER_ARC} ${right} ${top + RADIUS} V${top + BRACKET_LENGTH}`,
    `${right} ${bottom - BRACKET_LENGTH} V${bottom - RADIUS}
      ${CORNER_ARC} ${right - RADIUS} ${bottom} H${right - BRACKET_LENGTH}`,
    `${left + BRACKET_LENGTH} ${bottom} H${left + RADIUS}
      ${CORNER_ARC} ${left} ${bottom - RADIUS} V${bottom - BRACKET_LENGTH}`,
  ];
  const framePath = `M${corners.join(' L')} Z`;
  const bracketsPath = `M${corners.join(' M')}`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={`${SCREEN_PATH} ${framePath}`} fillRule="evenodd" fill={fixedColors.backdrop} />
        <Path
          d={bracketsPath}
          fill="none"
          stroke={fixedColors.onDark}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
