import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '@/domain/brand';
import { palette } from '@/theme/tokens';

const SIZES = { small: 36, medium: 52, large: 104 };

/** Crewlark's bird. */
export function Mark({ size }: { size: keyof typeof SIZES }): ReactNode {
  return (
    <Svg
      width={SIZES[size]}
      height={SIZES[size]}
      viewBox={MARK.viewBox}
      style={{ flexShrink: 0 }}
      aria-hidden
    >
      <Path fill={palette.cyan} d={MARK.crest} />
      <Path fill={palette.blue} fillRule="evenodd" d={MARK.body} />
      <Path fill={palette.cyan} d={MARK.wing} />
    </Svg>
  );
}
