import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Mask,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';

const ASPECT_RATIO = 320 / 240;

export function MoonIllustration({ width = 280 }: { width?: number }): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={layoutStyles.center}>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 320 240">
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}moon`} x1="0%" y1="0%" x2="100%" y2="100%">
            <Stop offset={0} stopColor="#FFE2AD" />
            <Stop offset={1} stopColor="#EDA54E" />
          </LinearGradient>
          <Mask id={`${id}crescent`}>
            <Rect width={320} height={240} fill="white" />
            <Circle cx={188} cy={96} r={52} fill="black" />
          </Mask>
        </Defs>
        <Circle cx={156} cy={120} r={120} fill={`url(#${id}glow)`} />
        <Circle cx={158} cy={118} r={62} fill={`url(#${id}moon)`} mask={`url(#${id}crescent)`} />
        <Path
          d="M113 130q8 9 18 3M134 156q8 5 15 0"
          fill="none"
          stroke="#7C4D1D"
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={120} cy={147} r={6} fill="#E9845C" opacity={0.45} />
        <Path
          d="M178 196a17 17 0 0 1 2-34 25 25 0 0 1 47-7 19 19 0 0 1 23 15 13 13 0 0 1-1 26z"
          fill="#2C3452"
        />
        <Path d="M56 180a12 12 0 0 1 2-24 18 18 0 0 1 34-3 14 14 0 0 1 4 27z" fill="#1F2640" />
        <G fill="#FFE2AD">
          <Path d="m198 78 4 11 11 4-11 4-4 11-4-11-11-4 11-4z" />
          <Path d="m248 52 2 6 6 2-6 2-2 6-2-6-6-2 6-2z" opacity={0.7} />
          <Path d="m70 70 2 6 6 2-6 2-2 6-2-6-6-2 6-2z" opacity={0.55} />
          <Circle cx={262} cy={116} r={2} opacity={0.6} />
          <Circle cx={112} cy={36} r={1.6} opacity={0.6} />
          <Circle cx={42} cy={122} r={1.6} opacity={0.4} />
        </G>
      </Svg>
    </View>
  );
}
