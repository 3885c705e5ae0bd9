import { memo, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { useCardStyle } from '../../components/Card';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { TriangleAlertIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { PieChart } from '../../components/weather/PieChart';
import { getShare } from '../../lib/forecast/shares';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { formatShare, LESS_CERTAIN_LABEL } from '../../lib/format/conditions';
import { formatDate } from '../../lib/format/dates';
import { formatHazardName } from '../../lib/format/hazards';
import { joinParts } from '../../lib/format/text';
import type { IsoDate } from '../../lib/time/units';
import { useToday } from '../../stores/hooks';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const CELL_WIDTH = 78;
const CELL_PITCH = CELL_WIDTH + SPACING.sm;

interface DateCellProps {
  candidate: TripForecast;
  isSelected: boolean;
  isCurrent: boolean;
  isBest: boolean;
  onSelect(date: IsoDate): void;
}

const DateCell = memo(function DateCell({
  candidate,
  isSelected,
  isCurrent,
  isBest,
  onSelect,
}: DateCellProps): ReactElement {
  const { schedule, summary, hasForecast, isLessCertain } = candidate;
  const [hazard] = candidate.hazards;
  const { accent, accentFill } = useTheme();
  const date = schedule.startDate;
  const isToday = date === useToday(schedule.departure.timeZone);
  const clearShare = hasForecast ? formatShare(getShare(summary.shares, 'clear')) : null;
  const currentTag = isCurrent ? 'Current' : null;
  const tag = isBest ? 'Best' : currentTag;
  const label = joinParts(
    formatDate(date, 'dddd, MMMM D'),
    clearShare ? `${clearShare} clear` : 'No forecast',
    hazard && formatHazardName(hazard),
    isLessCertain && LESS_CERTAIN_LABEL,
    currentTag,
    isBest && 'Best',
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      style={[
        useCardStyle(),
        styles.cell,
        isSelected && { borderColor: accent, backgroundColor: accentFill },
      ]}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
    >
      <AppText variant="footnote" color="secondaryText" isCompact>
        {isToday ? 'Today' : formatDate(date, 'ddd')}
      </AppText>
      <AppText variant="subtitle" isCompact>
        {formatDate(date, 'D')}
      </AppText>
      <PieChart shares={hasForecast ? summary.shares : []} size={40} />
      <AppText
        variant="footnote"
        color="secondaryText"
        numberOfLines={1}
        isCompact
        style={styles.share}
      >
        <AppText variant="footnote" weight="bold" isCompact>
          {clearShare ?? '–'}
        </AppText>
        {clearShare && ' clear'}
      </AppText>
      <Row style={styles.tags}>
        {hazard && <Icon icon={TriangleAlertIcon} size={13} color="warning" />}
        {tag && (
          <AppText
            variant="footnote"
            weight={isBest ? 'bold' : 'medium'}
            color={isBest ? 'accent' : 'secondaryText'}
            isCompact
          >
            {tag}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
});

interface DateStripProps {
  candidates: TripForecast[];
  selectedDate: IsoDate;
  currentDate: IsoDate;
  bestDate: IsoDate | null;
  onSelect(date: IsoDate): void;
}

export function DateStrip({
  candidates,
  selectedDate,
  currentDate,
  bestDate,
  onSelect,
}: DateStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const width = Math.min(MAX_CONTENT_WIDTH, useWindowDimensions().width);
  const animated = !useReducedMotion();
  // The cells outside the screen render after the visible ones.
  const deferredCandidates = useDeferredValue(candidates, []);
  const selectedIndex = candidates.findIndex(({ schedule }) => schedule.startDate === selectedDate);
  const selectedCenter = SCREEN_MARGIN + selectedIndex * CELL_PITCH + CELL_WIDTH / 2;
  const x = Math.max(0, selectedCenter - width / 2);
  useEffect(() => scrollRef.current?.scrollTo({ x, animated }), [x, animated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Start date"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cells}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x, animated: false })}
    >
      {candidates.map((latestCandidate, index) => {
        const date = latestCandidate.schedule.startDate;
        const isVisible =
          (index + 1) * CELL_PITCH + SCREEN_MARGIN > x && index * CELL_PITCH < x + width;
        const candidate = isVisible ? latestCandidate : deferredCandidates[index];
        if (!candidate) return <View key={date} style={styles.cell} />;
        return (
          <DateCell
            key={date}
            candidate={candidate}
            isSelected={date === selectedDate}
            isCurrent={date === currentDate}
            isBest={date === bestDate}
            onSelect={onSelect}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip extends under the screen's margins, and below itself for the cells' shadows.
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginBottom: -SPACING.xl,
  },
  cells: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  cell: {
    width: CELL_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  share: { marginTop: 2 },
  tags: { minHeight: 18, gap: 3 },
});
