import { useEffect, type ReactElement } from 'react';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useStore } from 'zustand';

import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard, SectionLabel } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { TentTreeIcon } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { Screen, ScreenFooter, useContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { getElement } from '../../lib/collections';
import { canSkipDriving, resolveDays } from '../../lib/draft/draft';
import { formatDayTitle } from '../../lib/format/schedule';
import { findDayOverlaps } from '../../lib/schedule/tripSchedule';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOffline, useStores } from '../../stores/hooks';
import { formatStay } from '../shared/tripText';
import { useDraftSchedule } from '../shared/useDraftSchedule';
import { StopList } from './StopList';
import { TimesCard } from './TimesCard';

export function DayEditorScreen({ navigation, route }: ScreenProps<'DayEditor'>): ReactElement {
  const { dayIndex } = route.params;
  const { draft, updateDay, loadDraftRoutes } = useStore(useStores().draft);
  const isOffline = useIsOffline();
  const schedules = useDraftSchedule();
  const schedule = getElement(schedules, dayIndex);
  const day = getElement(resolveDays(draft), dayIndex);

  useEffect(() => {
    if (!isOffline) void loadDraftRoutes();
  }, [isOffline, loadDraftRoutes]);

  return (
    <Screen>
      <ScreenHeader title={formatDayTitle(schedule)} />
      {/* The container's gesture refers to the nested list's, so both must mount together. */}
      <ScrollViewContainer
        key={`${day.id},${day.skipsDriving}`}
        contentContainerStyle={useContentStyle(true)}
      >
        {day.skipsDriving ? (
          <Card>
            <Row gap="md">
              <IconDisc icon={TentTreeIcon} size={52} fill="accentFill" color="accent" />
              <Column fills>
                <AppText variant="subtitle">{formatStay(day.start)}</AppText>
                <Caption>The next day’s drive starts from here.</Caption>
              </Column>
            </Row>
          </Card>
        ) : (
          <>
            <TimesCard
              day={day}
              schedule={schedule}
              overlap={findDayOverlaps(schedules).get(dayIndex)}
            />
            <SectionLabel>Stops</SectionLabel>
            <StopList day={day} schedule={schedule} />
          </>
        )}
        {canSkipDriving(draft, dayIndex) && (
          <ListCard>
            <SwitchRow
              icon={TentTreeIcon}
              label="No driving this day"
              isOn={day.skipsDriving}
              onChange={(skipsDriving) =>
                updateDay(dayIndex, (current) => ({ ...current, skipsDriving }))
              }
            />
          </ListCard>
        )}
      </ScrollViewContainer>
      <ScreenFooter>
        <Row gap="sm" style={{ alignItems: 'stretch' }}>
          {dayIndex + 1 < draft.dayCount && (
            <Button
              tone="accent"
              label="Next day"
              style={{ flex: 1 }}
              onPress={() => navigation.setParams({ dayIndex: dayIndex + 1 })}
            />
          )}
          <Button label="Done" style={{ flex: 1 }} onPress={() => navigation.goBack()} />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
