import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import { ConditionStrip } from '../../components/weather/ConditionStrip';
import {
  buildCurvePath,
  buildTemperatureCurve,
  listAxisTimes,
  type TemperatureCurve,
} from '../../lib/charts/temperatureCurve';
import { getElement } from '../../lib/collections';
import type { DayForecast } from '../../lib/forecast/dayForecast';
import { formatShortClockTime } from '../../lib/format/times';
import { formatTemperature, formatTemperatureRange } from '../../lib/format/units';
import { useLocale } from '../../stores/hooks';
import { useTheme } from '../../theme/useTheme';

/** The drawing is stretched from this width to the card's. */
const VIEW_WIDTH = 300;
const CURVE_HEIGHT = 36;
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 48;
const HEIGHT = LABEL_HEIGHT + CURVE_HEIGHT + 8;

/** Centres a label above a position, and keeps it inside the chart at both ends. */
function getLabelStyle(x: number, y: number): TextStyle {
  const top = y * CURVE_HEIGHT;
  if (x < 0.06) return { top, left: 0 };
  if (x > 0.94) return { top, right: 0, textAlign: 'right' };
  return { top, left: `${x * 100}%`, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' };
}

function Curve({ points, labelledPoints, freezingY }: TemperatureCurve): ReactElement {
  const { text, fill, secondaryText } = useTheme();
  const locale = useLocale();
  const path = buildCurvePath(points, VIEW_WIDTH, CURVE_HEIGHT);
  const [first, last] = [getElement(points, 0), getElement(points, -1)];
  // The freezing line's label goes at an end where the curve and its own label are far from it.
  const freezingLabelX = [last, first].find(
    ({ y }) => freezingY !== null && (freezingY - y > 0.55 || y - freezingY > 0.45),
  )?.x;
  return (
    <View style={{ height: HEIGHT }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${VIEW_WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <G transform={`translate(0 ${LABEL_HEIGHT})`}>
          <Path d={`${path} V ${HEIGHT} H ${first.x * VIEW_WIDTH} Z`} fill={fill} />
          {freezingY !== null && (
            <Line
              x2={VIEW_WIDTH}
              y1={freezingY * CURVE_HEIGHT}
              y2={freezingY * CURVE_HEIGHT}
              stroke={secondaryText}
              strokeOpacity={0.6}
              strokeDasharray="2 4"
            />
          )}
          <Path d={path} fill="none" stroke={text} strokeWidth={2} strokeLinejoin="round" />
        </G>
      </Svg>
      {labelledPoints.map(({ x, y, temperatureC }) => (
        <AppText
          key={x}
          variant="footnote"
          weight="bold"
          isCompact
          style={[styles.label, getLabelStyle(x, y)]}
        >
          {formatTemperature(temperatureC, locale)}
        </AppText>
      ))}
      {freezingY !== null && freezingLabelX !== undefined && (
        <AppText
          variant="footnote"
          color="secondaryText"
          isCompact
          style={[styles.label, getLabelStyle(freezingLabelX, freezingY + 0.1)]}
        >
          {formatTemperature(0, locale)}
        </AppText>
      )}
    </View>
  );
}

/** A day's temperature curve over its condition strip, on one axis of driving time. */
export function TemperatureChart({
  day: { segments, summary },
}: {
  day: DayForecast;
}): ReactElement {
  const locale = useLocale();
  const curve = buildTemperatureCurve(segments);
  const range = summary.temperatureRange
    ? formatTemperatureRange(summary.temperatureRange, locale)
    : 'unknown';
  return (
    <Column gap="xs" accessible role="img" aria-label={`Temperature along the drive: ${range}`}>
      {curve && <Curve {...curve} />}
      <ConditionStrip runs={summary.runs} />
      <Row style={styles.axis}>
        {listAxisTimes(segments).map((time, index) => (
          <AppText key={index} variant="footnote" color="secondaryText" isCompact>
            {formatShortClockTime(time, locale)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
  axis: { justifyContent: 'space-between' },
});
