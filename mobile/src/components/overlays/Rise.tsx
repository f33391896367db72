import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

/** Slides its content up into place as it appears. */
export function Rise({ from, style, ...props }: ViewProps & { from: number }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
