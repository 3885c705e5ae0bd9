import { memo, type ReactElement } from 'react';

import type { Condition } from '../../lib/weather/condition';
import { useTheme } from '../../theme/useTheme';
import { Disc } from '../Icon';
import {
  CloudFogIcon,
  CloudHailIcon,
  CloudIcon,
  CloudLightningIcon,
  CloudRainIcon,
  MinusIcon,
  MoonIcon,
  SnowflakeIcon,
  SunIcon,
  type IconComponent,
} from '../icons';

const DAY_GLYPHS: Record<Condition, IconComponent> = {
  clear: SunIcon,
  cloudy: CloudIcon,
  fog: CloudFogIcon,
  rain: CloudRainIcon,
  snow: SnowflakeIcon,
  freezing: CloudHailIcon,
  thunder: CloudLightningIcon,
  unknown: MinusIcon,
};

const NIGHT_GLYPHS: Record<Condition, IconComponent> = { ...DAY_GLYPHS, clear: MoonIcon };

interface ConditionIconProps {
  condition: Condition;
  isNight?: boolean;
  size: number;
}

export function ConditionGlyph({
  condition,
  isNight,
  size,
  color,
}: ConditionIconProps & { color: string }): ReactElement {
  const Glyph = (isNight ? NIGHT_GLYPHS : DAY_GLYPHS)[condition];
  return <Glyph size={size} color={color} />;
}

/** A condition's glyph on a disc of its colour. */
export const ConditionIcon = memo(function ConditionIcon({
  condition,
  isNight,
  size,
}: ConditionIconProps): ReactElement {
  const { conditions, onConditions } = useTheme();
  return (
    <Disc
      testID={`icon-${condition}`}
      size={size}
      style={{ backgroundColor: conditions[condition] }}
    >
      <ConditionGlyph
        condition={condition}
        isNight={isNight}
        size={Math.round(size * 0.6)}
        color={onConditions[condition]}
      />
    </Disc>
  );
});
