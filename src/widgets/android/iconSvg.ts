import type { LucideIconData } from 'lucide-react-native';
import { __iconData as cloud } from 'lucide-react-native/icons/cloud';
import { __iconData as cloudFog } from 'lucide-react-native/icons/cloud-fog';
import { __iconData as cloudHail } from 'lucide-react-native/icons/cloud-hail';
import { __iconData as cloudLightning } from 'lucide-react-native/icons/cloud-lightning';
import { __iconData as cloudRain } from 'lucide-react-native/icons/cloud-rain';
import { __iconData as minus } from 'lucide-react-native/icons/minus';
import { __iconData as moon } from 'lucide-react-native/icons/moon';
import { __iconData as route } from 'lucide-react-native/icons/route';
import { __iconData as snowflake } from 'lucide-react-native/icons/snowflake';
import { __iconData as sun } from 'lucide-react-native/icons/sun';
import { __iconData as warningTriangle } from 'lucide-react-native/icons/triangle-exclamation-point';

import type { Condition } from '../../lib/weather/condition';
import type { WidgetTrip } from '../../lib/widget/model';

const CONDITION_ICONS: Record<Condition, LucideIconData> = {
  clear: sun,
  cloudy: cloud,
  fog: cloudFog,
  rain: cloudRain,
  snow: snowflake,
  freezing: cloudHail,
  thunder: cloudLightning,
  unknown: minus,
};

/** Returns the icon as SVG markup, because a widget cannot mount Lucide's React components. */
function buildIconSvg(icon: LucideIconData, color: string): string {
  const elements = icon.node.map(([tagName, { key, ...attributes }]) => {
    const pairs = Object.entries(attributes).map(([attribute, value]) => `${attribute}="${value}"`);
    return `<${tagName} ${pairs.join(' ')}/>`;
  });
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" ` +
    `stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`
  );
}

export function buildConditionSvg({ condition, isNight }: WidgetTrip, color: string): string {
  return buildIconSvg(condition === 'clear' && isNight ? moon : CONDITION_ICONS[condition], color);
}

export function buildRouteSvg(color: string): string {
  return buildIconSvg(route, color);
}

export function buildHazardSvg(color: string): string {
  return buildIconSvg(warningTriangle, color);
}
