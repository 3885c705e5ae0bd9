import type { ReactElement } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CheckIcon } from '../../components/icons';
import { Column, Row, useIsNarrow } from '../../components/layout';
import { WarningBadge } from '../../components/weather/HazardIcon';
import { PieChart } from '../../components/weather/PieChart';
import { PieLabel } from '../../components/weather/PieLabel';
import type { DriveForecast } from '../../lib/forecast/dayForecast';
import { getShare } from '../../lib/forecast/shares';
import { useNow } from '../../stores/hooks';
import { formatHazardBadge, NO_HAZARDS_LABEL } from './tripText';

interface DrivePreviewProps {
  forecast: DriveForecast;
  title: string;
  detail: string;
  /** Says why this choice is the best. */
  recommendation?: string;
}

/** The clear share and worst hazard of a date or hour that the user is considering. */
export function DrivePreview({
  forecast: { summary, hazards },
  title,
  detail,
  recommendation,
}: DrivePreviewProps): ReactElement {
  const now = useNow();
  const size = useIsNarrow() ? 84 : 104;
  const [hazard] = hazards;
  return (
    <Row gap="lg">
      <PieChart isAnimated shares={summary.dominant ? summary.shares : []} size={size}>
        {summary.dominant && (
          <PieLabel chartSize={size} share={getShare(summary.shares, 'clear')} />
        )}
      </PieChart>
      <Column fills gap="xs">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {detail !== '' && <Caption>{detail}</Caption>}
        {hazard && <WarningBadge label={formatHazardBadge(hazard, now)} />}
        {recommendation !== undefined ? (
          <Badge tone="accent" icon={CheckIcon} label={recommendation} />
        ) : (
          !hazard && summary.isComplete && <Badge label={NO_HAZARDS_LABEL} />
        )}
      </Column>
    </Row>
  );
}
