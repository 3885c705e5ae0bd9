import type { ReactElement } from 'react';

import type { Condition } from '../../lib/weather/condition';
import type { HazardKind } from '../../lib/weather/hazardKinds';
import { Badge } from '../Badge';
import { IconDisc } from '../Icon';
import {
  EyeOffIcon,
  ThermometerSnowflakeIcon,
  TriangleAlertIcon,
  WindIcon,
  type IconComponent,
} from '../icons';
import { ConditionIcon } from './ConditionIcon';

/** A hazard that is a condition takes that condition's icon and colour. */
const HAZARD_SYMBOLS: Record<HazardKind, Condition | IconComponent> = {
  'freezing-rain': 'freezing',
  'heavy-snow': 'snow',
  thunderstorm: 'thunder',
  snow: 'snow',
  'ice-risk': ThermometerSnowflakeIcon,
  'low-visibility': EyeOffIcon,
  'strong-gusts': WindIcon,
  'heavy-rain': 'rain',
};

export function HazardIcon({ kind, size }: { kind: HazardKind; size: number }): ReactElement {
  const symbol = HAZARD_SYMBOLS[kind];
  if (typeof symbol === 'string') return <ConditionIcon condition={symbol} size={size} />;
  return <IconDisc icon={symbol} size={size} fill="warningFill" color="warning" />;
}

export function WarningBadge({ label }: { label: string }): ReactElement {
  return <Badge tone="warning" icon={TriangleAlertIcon} label={label} />;
}
