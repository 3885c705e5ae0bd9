import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { ChevronRightIcon, type IconComponent } from './icons';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'secondaryText',
}: IconProps): ReactElement {
  return <Glyph size={size} color={useTheme()[color]} style={{ flexShrink: 0 }} />;
});

export function Chevron(): ReactElement {
  return <Icon icon={ChevronRightIcon} size={18} />;
}

/** A circle that centres its children. */
export function Disc({ size, style, ...props }: ViewProps & { size: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }, style]} {...props} />
  );
}

export function IconDisc({
  size = 36,
  fill = 'fill',
  ...props
}: IconProps & { fill?: ColorName }): ReactElement {
  return (
    <Disc size={size} style={{ backgroundColor: useTheme()[fill] }}>
      <Icon size={Math.round(size * 0.52)} {...props} />
    </Disc>
  );
}
