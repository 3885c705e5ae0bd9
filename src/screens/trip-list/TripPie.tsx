import type { ReactElement } from 'react';

import { Caption } from '../../components/AppText';
import { ConditionGlyph } from '../../components/weather/ConditionIcon';
import { PieChart } from '../../components/weather/PieChart';
import { PieLabel } from '../../components/weather/PieLabel';
import { PiePlaceholder } from '../../components/weather/PiePlaceholder';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { useTheme } from '../../theme/useTheme';
import { formatPartialForecast } from '../shared/tripText';
import { FORECAST_GAPS, useForecastGap } from '../shared/useForecastGap';

interface TripPieProps {
  forecast: TripForecast;
  size: number;
  /** Shows the dominant share in the centre, in place of its icon. */
  showsShare?: boolean;
}

export function TripPie({ forecast, size, showsShare }: TripPieProps): ReactElement {
  const { secondaryText } = useTheme();
  const gap = useForecastGap(forecast);
  const { dominant, shares, isNight } = forecast.summary;
  if (!forecast.hasForecast || !dominant) {
    return gap === 'loading' ? (
      <PieChart shares={[]} size={size} />
    ) : (
      <PiePlaceholder icon={FORECAST_GAPS[gap].icon} size={size} />
    );
  }
  return (
    <PieChart shares={shares} size={size}>
      {showsShare ? (
        <PieLabel chartSize={size} share={dominant} coverage={forecast.coverage} />
      ) : (
        <ConditionGlyph
          condition={dominant.condition}
          isNight={isNight}
          size={16}
          color={secondaryText}
        />
      )}
    </PieChart>
  );
}

/** Says why the chart is missing, or which days it covers. */
export function ForecastNote({ forecast }: { forecast: TripForecast }): ReactElement | null {
  const gap = useForecastGap(forecast);
  const note = forecast.hasForecast ? formatPartialForecast(forecast) : FORECAST_GAPS[gap].label;
  return note === null ? null : <Caption>{note}</Caption>;
}
