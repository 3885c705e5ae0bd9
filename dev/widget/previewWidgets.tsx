import type { JSX, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { APP_URL, type WidgetContent, type WidgetTrip } from '../../src/lib/widget/model';
import { SCREEN_MARGIN } from '../../src/theme/metrics';
import { DARK_PALETTE } from '../../src/theme/palettes';
import { getShadow, ThemeContext, useTheme } from '../../src/theme/useTheme';
import {
  buildConditionSvg,
  buildHazardSvg,
  buildRouteSvg,
} from '../../src/widgets/android/iconSvg';
import { getRowLayout } from '../../src/widgets/android/rowLayout';
import { ConditionBadge, HazardBadge, Icon, Label } from './previewElements';

export const MAX_WIDGET_WIDTH = 364;

const LOCK_SCREEN_PALETTE = { ...DARK_PALETTE, text: 'white', secondaryText: 'white' };

interface WidgetProps {
  content: WidgetContent;
  onOpenUrl: (url: string) => void;
}

interface TripLinksProps extends WidgetProps {
  tripCount?: number;
  linkStyle: ViewStyle;
  children: (trip: WidgetTrip) => ReactNode;
}

/** Renders a link for each of the first `tripCount` trips, or the message that replaces them. */
function TripLinks({
  content,
  onOpenUrl,
  tripCount,
  linkStyle,
  children,
}: TripLinksProps): ReactNode {
  const palette = useTheme();
  if (content.message) {
    return (
      <Pressable role="link" onPress={() => onOpenUrl(APP_URL)} style={styles.centered}>
        {palette !== LOCK_SCREEN_PALETTE && <Icon svg={buildRouteSvg(palette.accent)} size={26} />}
        <Label variant="title">{content.message.title}</Label>
        <Label variant="detail" lineCount={2}>
          {content.message.body}
        </Label>
      </Pressable>
    );
  }
  return content.trips.slice(0, tripCount).map((trip) => (
    <Pressable
      key={trip.url}
      role="link"
      accessibilityLabel={trip.accessibilityLabel}
      onPress={() => onOpenUrl(trip.url)}
      style={({ pressed }) => [linkStyle, pressed && styles.pressed]}
    >
      {children(trip)}
    </Pressable>
  ));
}

function useSurfaceStyle(): ViewStyle {
  const palette = useTheme();
  return { backgroundColor: palette.surface, boxShadow: getShadow(palette), borderRadius: 24 };
}

export function LockScreenWidget(props: WidgetProps): JSX.Element {
  return (
    <View testID="lock-screen-widget" style={styles.lockScreen}>
      <ThemeContext value={LOCK_SCREEN_PALETTE}>
        <TripLinks {...props} tripCount={1} linkStyle={styles.centered}>
          {(trip) => (
            <>
              <Label variant="title">{trip.name}</Label>
              <Label variant="detail">{trip.departure}</Label>
              <View style={styles.inline}>
                <Icon svg={buildConditionSvg(trip, 'white')} />
                {!trip.hasLandmark && (
                  <View>
                    <Label variant="detail">
                      {trip.conditionLabel + (trip.hazard ? ' ·' : '')}
                    </Label>
                  </View>
                )}
                {trip.hazard && <Icon svg={buildHazardSvg('white')} />}
                <Label variant="detail">{trip.hazard}</Label>
              </View>
              <Label variant="note">{trip.footnote}</Label>
            </>
          )}
        </TripLinks>
      </ThemeContext>
    </View>
  );
}

function TripRow({ trip }: { trip: WidgetTrip }): JSX.Element {
  const widgetWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const { hasWideSummary, summaryVariant } = getRowLayout(
    trip,
    Math.min(widgetWidth, MAX_WIDGET_WIDTH),
  );
  const value = (
    <View style={styles.rowValue}>
      {trip.hazard ? (
        <HazardBadge text={trip.hazard} />
      ) : (
        <Label variant="title">{trip.temperatures}</Label>
      )}
    </View>
  );
  return (
    <>
      <ConditionBadge trip={trip} diameter={32} />
      <View style={styles.rowText}>
        <View style={styles.spaced}>
          <Label variant="title">{trip.name}</Label>
          {hasWideSummary && value}
        </View>
        <Label variant={summaryVariant}>{trip.summary}</Label>
      </View>
      {!hasWideSummary && value}
    </>
  );
}

function TripCard(props: WidgetProps): JSX.Element {
  return (
    <TripLinks {...props} tripCount={1} linkStyle={styles.cardLink}>
      {(trip) => (
        <>
          <View style={[styles.spaced, styles.cardHeader]}>
            <ConditionBadge trip={trip} diameter={40} />
            <Label variant="title">{trip.temperatures}</Label>
          </View>
          <Label variant="title">{trip.name}</Label>
          <Label variant="detail">{trip.departure}</Label>
          {trip.hazard ? (
            <HazardBadge text={trip.hazard} lineCount={2} />
          ) : (
            <Label variant="detail">{trip.conditionLabel}</Label>
          )}
          <Label variant="note" lineCount={2}>
            {trip.footnote}
          </Label>
        </>
      )}
    </TripLinks>
  );
}

export function MediumWidget(props: WidgetProps): JSX.Element {
  const { trips, footer } = props.content;
  const surfaceStyle = useSurfaceStyle();
  if (trips.length <= 1) {
    return (
      <View testID="medium-widget" style={[styles.card, surfaceStyle]}>
        <TripCard {...props} />
      </View>
    );
  }
  return (
    <View testID="medium-widget" style={[styles.medium, surfaceStyle]}>
      <View style={styles.rows}>
        <TripLinks {...props} linkStyle={styles.row}>
          {(trip) => <TripRow trip={trip} />}
        </TripLinks>
      </View>
      {footer && <Label variant={footer.isStale ? 'staleNote' : 'note'}>{footer.text}</Label>}
    </View>
  );
}

export function SmallWidget(props: WidgetProps): JSX.Element {
  return (
    <View testID="small-widget" style={[styles.card, styles.small, useSurfaceStyle()]}>
      <TripCard {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  centered: { flexGrow: 1, justifyContent: 'center', gap: 4 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  spaced: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  lockScreen: {
    alignSelf: 'center',
    width: 176,
    minHeight: 80,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
    backgroundColor: '#FFFFFF33',
  },
  medium: { minHeight: 176, paddingHorizontal: 16, paddingVertical: 12 },
  rows: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 46, paddingVertical: 3 },
  rowText: { flex: 1 },
  rowValue: { maxWidth: '60%' },
  small: { width: 166 },
  card: { minHeight: 166, padding: 16 },
  cardLink: { flexGrow: 1, alignItems: 'flex-start', gap: 4 },
  cardHeader: { alignSelf: 'stretch', paddingBottom: 8 },
});
