import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { buildArcPath, type Ring } from '../../lib/charts/pie';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedSliceProps extends PathProps {
  ring: Ring;
  startTurn: number;
  endTurn: number;
}

/** A slice that moves to new angles. `withTiming` skips the motion under Reduce Motion. */
export const AnimatedSlice = memo(function AnimatedSlice({
  ring,
  startTurn,
  endTurn,
  ...pathProps
}: AnimatedSliceProps): ReactElement {
  const start = useDerivedValue(() => withTiming(startTurn));
  const end = useDerivedValue(() => withTiming(endTurn));
  const animatedProps = useAnimatedProps(() => ({ d: buildArcPath(ring, start.get(), end.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
});
