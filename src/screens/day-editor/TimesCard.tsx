import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ArrowRightIcon } from '../../components/icons';
import { Column, Row, useIsNarrow } from '../../components/layout';
import { WarningBadge } from '../../components/weather/HazardIcon';
import type { DayDraft } from '../../lib/draft/draft';
import { formatDayOverlap } from '../../lib/format/schedule';
import { formatClockTime, formatDayTime } from '../../lib/format/times';
import type { DaySchedule } from '../../lib/schedule/daySchedule';
import type { DayOverlap } from '../../lib/schedule/tripSchedule';
import { useLocale } from '../../stores/hooks';
import { DepartTimeField } from '../shared/DepartTimeField';

interface TimesCardProps {
  day: DayDraft;
  schedule: DaySchedule;
  overlap: DayOverlap | undefined;
}

export function TimesCard({ day, schedule, overlap }: TimesCardProps): ReactElement {
  const locale = useLocale();
  const arrival = day.start && day.end && schedule.segments.at(-1)?.arrival;
  return (
    <Card>
      <Row wraps gap="sm" style={{ justifyContent: 'space-between' }}>
        <DepartTimeField dayIndex={schedule.dayIndex} value={day.departTime}>
          <AppText variant="section" color="secondaryText">
            Leave
          </AppText>
          <AppText variant={useIsNarrow() ? 'title' : 'display'} color="accent">
            {formatClockTime(day.departTime, locale)}
          </AppText>
        </DepartTimeField>
        <Row gap="md" style={{ flexShrink: 1 }}>
          <Icon icon={ArrowRightIcon} size={18} />
          <Column accessible style={{ flexShrink: 1 }}>
            <AppText variant="section" color="secondaryText">
              Arrive
            </AppText>
            <AppText variant="title" color={arrival ? 'text' : 'secondaryText'}>
              {arrival ? formatDayTime(arrival, locale) : '–'}
            </AppText>
          </Column>
        </Row>
      </Row>
      {overlap && <WarningBadge label={formatDayOverlap(overlap, locale)} />}
    </Card>
  );
}
