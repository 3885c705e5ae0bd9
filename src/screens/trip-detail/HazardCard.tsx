import { useState, type ReactElement } from 'react';

import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, DividedList } from '../../components/Card';
import { Chevron, IconDisc } from '../../components/Icon';
import { CalendarDaysIcon, CheckIcon, ChevronDownIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { HazardIcon } from '../../components/weather/HazardIcon';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { formatHazardDetail, formatHazardTitle } from '../../lib/format/hazards';
import { formatCount } from '../../lib/format/text';
import { useAppNavigation } from '../../navigation/routes';
import { useLocale, useNow } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { NO_HAZARDS_LABEL } from '../shared/tripText';
import { useOpenMap } from './useOpenMap';

const INITIAL_HAZARD_COUNT = 3;
const HAZARDS_PER_PAGE = 20;

function HazardList({ forecast: { trip, hazards } }: { forecast: TripForecast }): ReactElement {
  const now = useNow();
  const locale = useLocale();
  const openMap = useOpenMap(trip.id);
  const [visibleCount, setVisibleCount] = useState(INITIAL_HAZARD_COUNT);
  // A button that reveals one hazard would take the same room as the hazard.
  const hiddenCount = hazards.length > visibleCount + 1 ? hazards.length - visibleCount : 0;
  return (
    <Column style={{ marginTop: -SPACING.md, marginBottom: -SPACING.sm }}>
      <DividedList>
        {hazards.slice(0, hazards.length - hiddenCount).map((hazard) => (
          <ListRow
            key={`${hazard.kind}/${hazard.point.id}`}
            title={formatHazardTitle(hazard)}
            subtitle={formatHazardDetail(hazard, now, locale)}
            leading={<HazardIcon kind={hazard.kind} size={34} />}
            trailing={<Chevron />}
            accessibilityHint="Shows it on the map"
            onPress={() => openMap(hazard.point.segment, hazard.point.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={formatCount(hiddenCount, 'more hazard')}
            titleColor="secondaryText"
            leading={<IconDisc icon={ChevronDownIcon} size={34} />}
            onPress={() => setVisibleCount(visibleCount + HAZARDS_PER_PAGE)}
          />
        )}
      </DividedList>
    </Column>
  );
}

export function HazardCard({ forecast }: { forecast: TripForecast }): ReactElement {
  const { trip, hazards, remainingSummary, totals } = forecast;
  const navigation = useAppNavigation();
  const adjustButton = (
    <Button
      tone="accent"
      icon={CalendarDaysIcon}
      label="Adjust Start Date"
      onPress={() => navigation.navigate('AdjustStartDate', { tripId: trip.id })}
    />
  );
  const hasForecastAhead = forecast.days.some((day) => day.hasForecast && !day.hasEnded);
  if (hazards.length === 0 && !hasForecastAhead) return adjustButton;

  const isPartial = !remainingSummary.isComplete || totals.missingRouteCount > 0;
  return (
    <Card testID="hazards">
      {hazards.length > 0 ? (
        <HazardList forecast={forecast} />
      ) : (
        <Row gap="md">
          <IconDisc icon={CheckIcon} size={34} fill="accentFill" color="accent" />
          <Column fills>
            <AppText weight="semibold">{NO_HAZARDS_LABEL}</AppText>
            {isPartial && <Caption>Part of the drive has no forecast yet.</Caption>}
          </Column>
        </Row>
      )}
      {adjustButton}
    </Card>
  );
}
