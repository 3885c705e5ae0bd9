import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '../theme/metrics';
import { LIGHT_PALETTE } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconComponent;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const palette = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={label}
      leading={<Icon icon={icon} />}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? palette.accent : palette.border }]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 2, borderRadius: RADIUS.full },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.full,
    backgroundColor: LIGHT_PALETTE.surface,
    boxShadow: `0 1px 3px ${LIGHT_PALETTE.scrim}`,
  },
});
