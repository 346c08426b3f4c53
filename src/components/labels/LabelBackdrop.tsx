import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { usePalette } from '../../context/ThemeContext';

const DOT_PITCH = 12;

/** The dotted surface behind a label. It shows the label's edges in both themes. */
export function LabelBackdrop({ style, children }: ViewProps): ReactElement {
  const palette = usePalette();
  const patternId = useId();

  return (
    <View style={[styles.backdrop, { backgroundColor: palette.inset }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={DOT_PITCH}
              height={DOT_PITCH}
              patternUnits="userSpaceOnUse"
            >
              <Circle cx={DOT_PITCH / 2} cy={DOT_PITCH / 2} r={0.9} fill={palette.outline} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
