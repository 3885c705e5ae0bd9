import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '../../components/AppText';
import { Disc, Icon } from '../../components/Icon';
import { MountainIcon, TriangleAlertIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { ConditionIcon } from '../../components/weather/ConditionIcon';
import type { ForecastPoint } from '../../lib/forecast/forecastPoints';
import { formatDayTime } from '../../lib/format/times';
import { formatTemperature } from '../../lib/format/units';
import { PILL_SIZE, STOP_LABEL_SIZE, type Side } from '../../lib/map/markerLayout';
import type { Locale } from '../../lib/settings/settings';
import { RADIUS, SPACING } from '../../theme/metrics';
import { LIGHT_PALETTE } from '../../theme/palettes';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

const LABEL_ALIGNMENTS: Partial<Record<Side, AppTextProps['align']>> = {
  left: 'right',
  right: 'left',
};

interface PointPillProps {
  point: ForecastPoint;
  isSelected: boolean;
  locale: Locale;
}

export const PointPill = memo(function PointPill({
  point,
  isSelected,
  locale,
}: PointPillProps): ReactElement {
  const palette = useTheme();
  const { condition, isNight, temperatureC } = point.weather;
  const { fill, color } = TONES[isSelected ? 'inverse' : 'raised'];
  // The pill has room for the digits only. The panel shows the whole time.
  const [clockDigits] = formatDayTime(point.time, locale).split(/\s/);
  return (
    <View style={styles.box}>
      <Row
        testID="marker-pill"
        style={[
          styles.pill,
          {
            backgroundColor: palette[fill],
            borderColor: palette[isSelected ? fill : 'border'],
            boxShadow: `0 2px 5px ${palette.shadow}`,
          },
        ]}
      >
        <ConditionIcon condition={condition} isNight={isNight} size={26} />
        <View>
          <AppText weight="bold" color={color} allowFontScaling={false} style={styles.temperature}>
            {formatTemperature(temperatureC, locale)}
          </AppText>
          <AppText
            weight="medium"
            color={isSelected ? color : 'secondaryText'}
            allowFontScaling={false}
            style={styles.time}
          >
            {clockDigits}
          </AppText>
        </View>
        {point.hazardKinds.length > 0 && !point.segment.isDriven && (
          <Disc size={16} style={[styles.hazard, { backgroundColor: palette.warningFill }]}>
            <Icon icon={TriangleAlertIcon} size={11} color="warning" />
          </Disc>
        )}
      </Row>
    </View>
  );
});

/** A dot without a pill carries the condition's colour itself. */
export const PointDot = memo(function PointDot({
  point,
  hasPill,
}: {
  point: ForecastPoint;
  hasPill: boolean;
}): ReactElement {
  const { conditions, routeOutline, text, background } = useTheme();
  const backgroundColor = hasPill ? LIGHT_PALETTE.surface : conditions[point.weather.condition];
  return (
    <View style={styles.box}>
      {point.landmark?.kind === 'pass' ? (
        <Disc size={20} style={{ backgroundColor: text }}>
          <MountainIcon size={13} strokeWidth={3} color={background} />
        </Disc>
      ) : (
        <Disc
          size={12}
          style={{ backgroundColor, borderWidth: hasPill ? 3 : 2, borderColor: routeOutline }}
        />
      )}
    </View>
  );
});

export function StopDot(): ReactElement {
  const { routeOutline } = useTheme();
  return (
    <View style={styles.box}>
      <Disc
        size={17}
        style={{
          backgroundColor: LIGHT_PALETTE.surface,
          borderWidth: 5,
          borderColor: routeOutline,
        }}
      />
    </View>
  );
}

export function StopLabel({ name, side }: { name: string; side: Side }): ReactElement {
  const halo = { textShadowColor: useTheme().surface, textShadowRadius: 3 };
  return (
    <View style={styles.box}>
      <AppText
        variant="footnote"
        weight="bold"
        align={LABEL_ALIGNMENTS[side] ?? 'center'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, halo]}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pill: {
    ...PILL_SIZE,
    gap: 5,
    paddingLeft: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  temperature: { fontSize: 14, lineHeight: 16 },
  time: { fontSize: 11, lineHeight: 13 },
  hazard: { position: 'absolute', top: -6, right: -4 },
  label: { ...STOP_LABEL_SIZE, paddingHorizontal: 3 },
});
