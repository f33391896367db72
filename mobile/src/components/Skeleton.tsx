import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type DimensionValue, Platform } from 'react-native';
import { useTheme } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing block that stands where content of a known shape will be. */
export function Skeleton({ width = '100%', height = 15, radius = 6 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View style={{ width, height, borderRadius: radius, backgroundColor: colors.border, opacity }} />
  );
}
