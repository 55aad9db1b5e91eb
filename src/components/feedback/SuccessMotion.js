import {useEffect, useState} from 'react';
import {Animated} from 'react-native';

import {useReducedMotion} from '../../theme';

const START_SCALE = 0.6;

/** Pops its children in once, unless the system asks for reduced motion. */
export function SuccessMotion({children, style}) {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced !== false) {
      return undefined;
    }
    scale.setValue(START_SCALE);
    const animation = Animated.spring(scale, {
      toValue: 1,
      speed: 18,
      bounciness: 10,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, scale]);

  return (
    <Animated.View style={[{transform: [{scale}]}, style]}>
      {children}
    </Animated.View>
  );
}
