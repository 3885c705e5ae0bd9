import type { JSX } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WidgetTrip } from '../../src/lib/widget/model';
import { RADIUS } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/useTheme';
import { buildConditionSvg, buildHazardSvg } from '../../src/widgets/android/iconSvg';
import { LABEL_STYLES, type LabelVariant } from '../../src/widgets/android/labelStyles';

interface LabelProps {
  variant: LabelVariant;
  children: string | null;
  lineCount?: number;
}

export function Label({ variant, children, lineCount = 1 }: LabelProps): JSX.Element | null {
  const palette = useTheme();
  const { color, ...font } = LABEL_STYLES[variant];
  if (children === null) return null;
  return (
    <Text
      numberOfLines={lineCount}
      allowFontScaling={false}
      style={[styles.label, font, { color: palette[color] }]}
    >
      {children}
    </Text>
  );
}

export function ConditionBadge({
  trip,
  diameter,
}: {
  trip: WidgetTrip;
  diameter: number;
}): JSX.Element {
  const { conditions, onConditions } = useTheme();
  const backgroundColor = conditions[trip.condition];
  const svg = buildConditionSvg(trip, onConditions[trip.condition]);
  return (
    <View style={[styles.conditionBadge, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon svg={svg} size={diameter * 0.6} />
    </View>
  );
}

export function Icon({ svg, size = 14 }: { svg: string; size?: number }): JSX.Element {
  return (
    <View>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}

export function HazardBadge({
  text,
  lineCount,
}: {
  text: string;
  lineCount?: number;
}): JSX.Element {
  const { warning, warningFill } = useTheme();
  return (
    <View style={[styles.hazardBadge, { backgroundColor: warningFill }]}>
      <Icon svg={buildHazardSvg(warning)} />
      <Label variant="hazard" lineCount={lineCount}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, maxWidth: '100%' },
  conditionBadge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  hazardBadge: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: 8,
  },
});
