import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { fixedColors } from '../../theme/palette';
import { GradientFill } from '../ui/GradientFill';

const STRIPE_WIDTHS = [3, 7, 2, 5, 9, 3, 2, 8, 4, 2, 6, 9, 3, 5, 2, 8, 3, 7];
const STRIPE_PITCH = 13;
const MAX_STRIPE_OPACITY = 0.085;

/** Fills its parent with the navy gradient and barcode stripes that fade in towards the right. */
export function BarcodeBackdrop(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GradientFill startColor={fixedColors.headerStart} endColor={fixedColors.headerEnd} />
      <View style={styles.stripes}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${STRIPE_WIDTHS.length * STRIPE_PITCH} 100`}
          preserveAspectRatio="none"
        >
          {STRIPE_WIDTHS.map((width, index) => (
            <Rect
              key={index}
              x={index * STRIPE_PITCH}
              width={width}
              height={100}
              fill={fixedColors.onDark}
              fillOpacity={(MAX_STRIPE_OPACITY * (index + 1)) / STRIPE_WIDTHS.length}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stripes: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '60%' },
});
