import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from '@/components/ui';
import { useDesk } from '@/hooks/useDesk';
import { typeScale } from '@/theme/tokens';

/** Widths of window, in lines of text. */
const ROOMY_PHONE = 22;
const ROOMY_DESK = 80;

interface TextRoom {
  /** The height of a line of small text. */
  line: number;
  /** Whether the window is wide enough for the phone's or the desk's layout at its fullest. */
  roomy: boolean;
  /** To be rendered anywhere. A browser tells its text size only by laying text out. */
  gauge: ReactNode;
}

export function useTextRoom(): TextRoom {
  const [line, setLine] = useState<number>(typeScale.fine[1]);
  return {
    line,
    roomy: useWindowDimensions().width / line >= (useDesk() ? ROOMY_DESK : ROOMY_PHONE),
    gauge: (
      <Text
        aria-hidden
        variant="fine"
        onLayout={({ nativeEvent }) => setLine(nativeEvent.layout.height || line)}
        className="absolute opacity-0"
      >
        |
      </Text>
    ),
  };
}
