import Svg, { Path, Rect } from 'react-native-svg';

import tokens from '@/theme/tokens.json';

const { light, dark } = tokens.colors;

/** The app icon. It has the same colors in both schemes. */
export function AppLogo({ size = 64 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={light.summaryCard} />
      <Path
        d="M66 28.5A27 27 0 1 0 69.5 68.5"
        stroke={light.onSummaryCard}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d="M40 49.5L51 60.5L76 37"
        stroke={dark.primary}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
