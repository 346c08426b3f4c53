import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fixedColors } from '../../theme/palette';

const TAG_PATH = 'M20.5 8.5h7l6.5 7V37a2.5 2.5 0 0 1-2.5 2.5h-15A2.5 2.5 0 0 1 14 37V15.5z';
const BARS_PATH =
  'M17 21h1.6v15H17zM20 21h3v15h-3zM24.4 21h1.2v15h-1.2zM27 21h1.2v15H27zM29.2 21H31v15h-1.8z';
const BEAM_PATH = 'M7 28.5h34';

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactElement {
  const { brand, headerStart, onDark } = fixedColors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={brand} />
      <Path d={TAG_PATH} fill={onDark} stroke={onDark} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={24} cy={14.5} r={2.2} fill={brand} />
      <Path d={BARS_PATH} fill={headerStart} />
      <Path d={BEAM_PATH} stroke={onDark} strokeWidth={2.4} strokeLinecap="round" />
    </Svg>
  );
}
