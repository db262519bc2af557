import { Component } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';

interface ShimmerGradientProps {
  colors: string[];
  style: StyleProp<ViewStyle>;
}

/** A class, because the library types its `LinearGradient` prop as a `ComponentClass`. */
class ShimmerGradient extends Component<ShimmerGradientProps> {
  override render() {
    const { colors, style } = this.props;
    return (
      <View style={style}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="shimmer">
              {colors.map((color, index) => (
                <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#shimmer)" />
        </Svg>
      </View>
    );
  }
}

interface SkeletonProps {
  width: number;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One shimmering block of a loading state. */
export function Skeleton({ width, height, radius = height / 2, style }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <ShimmerPlaceholder
      LinearGradient={ShimmerGradient}
      width={width}
      height={height}
      shimmerColors={[colors.surfaceRaised, colors.border, colors.surfaceRaised]}
      stopAutoRun={isMotionReduced}
      isInteraction={false}
      style={[{ borderRadius: radius }, style]}
    />
  );
}
