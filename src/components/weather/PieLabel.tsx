import type { ReactElement } from 'react';

import type { ConditionShare } from '../../lib/forecast/shares';
import type { Coverage } from '../../lib/forecast/tripForecast';
import { CONDITION_LABELS, formatShare } from '../../lib/format/conditions';
import { formatDuration } from '../../lib/format/units';
import { AppText } from '../AppText';

interface PieLabelProps {
  chartSize: number;
  share: ConditionShare;
  /** Replaces the share for a trip that has a forecast for only some days. */
  coverage?: Coverage | null;
  /** Adds the share's driving time. */
  showsDuration?: boolean;
}

/** The centre of a pie chart: "54% clear" or "6 of 21 days". */
export function PieLabel({
  chartSize,
  share,
  coverage,
  showsDuration,
}: PieLabelProps): ReactElement {
  const value = coverage
    ? `${coverage.coveredDayCount} of ${coverage.dayCount}`
    : formatShare(share);
  const fontSize = Math.round(chartSize * Math.min(0.22, 0.4 / Math.sqrt(value.length)));
  return (
    <>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.12) }}
      >
        {value}
      </AppText>
      <AppText
        variant={chartSize > 120 ? 'caption' : 'footnote'}
        color="secondaryText"
        allowFontScaling={false}
      >
        {coverage ? 'days' : CONDITION_LABELS[share.condition].toLowerCase()}
      </AppText>
      {showsDuration && (
        <AppText variant="footnote" weight="semibold" allowFontScaling={false}>
          {formatDuration(share.seconds)}
        </AppText>
      )}
    </>
  );
}
