import { memo, useDeferredValue, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Caption } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Chevron, Disc } from '../../components/Icon';
import { Column, Row, useFlexibleTextStyle, useIsNarrow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { WarningBadge } from '../../components/weather/HazardIcon';
import { getElement } from '../../lib/collections';
import { resolveDays, type DayDraft } from '../../lib/draft/draft';
import { formatDate } from '../../lib/format/dates';
import { formatDayOverlap } from '../../lib/format/schedule';
import { formatCount, formatEndpoints, isolateName, joinParts } from '../../lib/format/text';
import { findDayOverlaps } from '../../lib/schedule/tripSchedule';
import type { ClockTime, IsoDate } from '../../lib/time/units';
import { MAX_DAY_COUNT } from '../../lib/trip/model';
import { useAppNavigation } from '../../navigation/routes';
import { useLocale, useStores } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { DepartTimeField } from '../shared/DepartTimeField';
import { formatStay } from '../shared/tripText';
import { useDraftSchedule } from '../shared/useDraftSchedule';

const FIRST_FRAME_ROW_COUNT = 6;

function formatDayStops({ skipsDriving, start, end }: DayDraft): string {
  if (skipsDriving) return formatStay(start);
  if (start && end) return formatEndpoints(start, end);
  if (start) return `From ${isolateName(start.name)}`;
  return end ? `To ${isolateName(end.name)}` : 'Choose stops';
}

function formatDayNote({ skipsDriving, restStops }: DayDraft): string | null {
  if (skipsDriving) return 'no driving';
  return restStops.length > 0 ? formatCount(restStops.length, 'rest stop') : null;
}

interface DayRowProps {
  dayIndex: number;
  date: IsoDate;
  title: string;
  note: string | null;
  /** Null on a day without driving. */
  departTime: ClockTime | null;
  error?: string | null;
  warning?: string;
}

const DayRow = memo(function DayRow({
  dayIndex,
  date,
  title,
  note,
  departTime,
  error,
  warning,
}: DayRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { fill, color } = TONES[error ? 'danger' : 'accent'];
  const detail = joinParts(formatDate(date, 'ddd D'), note);
  const openDay = (): void => navigation.navigate('DayEditor', { dayIndex });
  return (
    <Column gap="xs" style={styles.row}>
      <Row wraps style={styles.fields}>
        <Touchable
          aria-label={joinParts(`Day ${dayIndex + 1}`, title, error ?? detail)}
          style={[styles.button, useFlexibleTextStyle(140)]}
          onPress={openDay}
        >
          <Disc size={32} style={{ backgroundColor: useTheme()[fill] }}>
            <AppText weight="bold" color={color} isCompact>
              {dayIndex + 1}
            </AppText>
          </Disc>
          <Column fills>
            <AppText weight="semibold">{title}</AppText>
            {error ? <FieldError>{error}</FieldError> : <Caption>{detail}</Caption>}
          </Column>
        </Touchable>
        {departTime !== null && <DepartTimeField dayIndex={dayIndex} value={departTime} />}
        {!useIsNarrow() && (
          <Touchable
            aria-hidden
            focusable={false}
            hitSlop={{ right: SPACING.lg }}
            style={styles.chevron}
            onPress={openDay}
          >
            <Chevron />
          </Touchable>
        )}
      </Row>
      {warning !== undefined && <WarningBadge label={warning} />}
    </Column>
  );
});

interface DayListProps {
  errors: (string | null)[];
  showsErrors: boolean;
  /** Receives the first day that has an error. */
  invalidDayRef: Ref<View>;
}

export function DayList({ errors, showsErrors, invalidDayRef }: DayListProps): ReactElement {
  const draft = useStore(useStores().draft, (state) => state.draft);
  const locale = useLocale();
  const schedules = useDraftSchedule();
  const overlaps = findDayOverlaps(schedules);
  // The rows below the screen mount right after the first frame.
  const maxRowCount = useDeferredValue(MAX_DAY_COUNT, FIRST_FRAME_ROW_COUNT);
  const invalidDayIndex = errors.findIndex(Boolean);
  return (
    <ListCard>
      {resolveDays(draft)
        .slice(0, maxRowCount)
        .map((day, dayIndex) => {
          const overlap = overlaps.get(dayIndex);
          return (
            <View
              key={day.id}
              collapsable={false}
              ref={dayIndex === invalidDayIndex ? invalidDayRef : undefined}
            >
              <DayRow
                dayIndex={dayIndex}
                date={getElement(schedules, dayIndex).date}
                title={formatDayStops(day)}
                note={formatDayNote(day)}
                departTime={day.skipsDriving ? null : day.departTime}
                error={showsErrors ? errors[dayIndex] : null}
                warning={overlap && formatDayOverlap(overlap, locale)}
              />
            </View>
          );
        })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  fields: { columnGap: 6, justifyContent: 'flex-end' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  chevron: { minWidth: 0 },
});
