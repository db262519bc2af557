import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { durationsMs } from '../../theme';
import { CELL_SIZE, getBoxStyle, type Point, type Size } from './layout';

/** Each array holds evenly spaced keyframes, the last of which is the resting value. */
export interface Motion {
  /** The points that the sprite passes before it reaches its centre. */
  waypoints?: Point[];
  scaleX?: number[];
  scaleY?: number[];
  opacity?: number[];
  durationMs?: number;
  delayMs?: number;
}

export const APPEAR_MOTION: Motion = { scaleX: [0.3, 1.15, 1], scaleY: [0.3, 1.15, 1] };

interface SpriteProps {
  board: Size;
  center: Point;
  motion: Motion;
  /** SVG shapes within one cell around the origin. */
  children: ReactNode;
}

function sampleKeyframes(progress: number, keyframes: number[]): number {
  'worklet';
  if (keyframes.length < 2) return keyframes[0] ?? 1;
  const inputRange = keyframes.map((_, step) => step / (keyframes.length - 1));
  return interpolate(progress, inputRange, keyframes);
}

/** Plays `motion` once when it mounts. Under Reduce Motion it starts at the last keyframe. */
export function Sprite({ board, center, motion, children }: SpriteProps) {
  const { waypoints = [], scaleX = [], scaleY = [], opacity = [] } = motion;
  const { durationMs = durationsMs.normal, delayMs = 0 } = motion;
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [progress, delayMs, durationMs]);

  // The sprite is one cell wide, so a translation of 100% is one cell.
  const percentsX = [...waypoints, center].map(point => 100 * (point.x - center.x));
  const percentsY = [...waypoints, center].map(point => 100 * (point.y - center.y));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: sampleKeyframes(progress.get(), opacity),
    transform: [
      { translateX: `${sampleKeyframes(progress.get(), percentsX)}%` as const },
      { translateY: `${sampleKeyframes(progress.get(), percentsY)}%` as const },
      { scaleX: sampleKeyframes(progress.get(), scaleX) },
      { scaleY: sampleKeyframes(progress.get(), scaleY) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[getBoxStyle(board, center, CELL_SIZE), styles.sprite, animatedStyle]}
    >
      <Svg width="100%" height="100%" viewBox="-0.5 -0.5 1 1">
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sprite: { pointerEvents: 'none' } });
