import type { JSX } from 'react';
import {
  FlexWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetMessage, WidgetTrip } from '../../lib/widget/model';
import type { Palette } from '../../theme/palettes';
import { ConditionBadge, getFontScale, HazardBadge, Label } from './elements';

// react-native-android-widget calls these components as plain functions, outside React, so they
// cannot use hooks or fragments, or return null. Sizes are in dp.

const MIN_LIST_WIDTH = 230;
/** The width from which a row's summary fits beside its hazard or temperatures. */
const WIDE_LIST_WIDTH = 340;
const ROW_HEIGHT = 48;
const PADDING_AND_FOOTER_HEIGHT = 36;

interface LayoutProps {
  content: WidgetContent;
  palette: Palette;
  width: number;
  height: number;
}

interface TripProps {
  trip: WidgetTrip;
  palette: Palette;
}

function getContainerStyle(palette: Palette): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 22,
    backgroundColor: palette.surface as HexColor,
  };
}

function getLinkProps({ url, accessibilityLabel }: WidgetTrip): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

const ROW_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: 8,
};

/** LinearLayout gives a view with a weight and no width the space that its siblings leave. */
const FLEXIBLE_WIDTH_STYLE: FlexWidgetStyle = { width: 0, flex: 1 };
const TRAILING_STYLE: FlexWidgetStyle = { ...FLEXIBLE_WIDTH_STYLE, alignItems: 'flex-end' };

function TripRow({ trip, palette, isNarrow }: TripProps & { isNarrow: boolean }): JSX.Element {
  const hasWideSummary = isNarrow || trip.hasWideSummary;
  const value = trip.hazard ? (
    <HazardBadge text={trip.hazard} palette={palette} />
  ) : (
    trip.temperatures && <Label text={trip.temperatures} variant="title" palette={palette} />
  );
  // A hazard and a name divide their line by text length, so that neither displaces the other.
  const valueStyle = trip.hazard
    ? { ...TRAILING_STYLE, flex: Math.max(1, trip.hazard.length / trip.name.length) }
    : {};
  return (
    <FlexWidget {...getLinkProps(trip)} style={{ ...ROW_STYLE, height: ROW_HEIGHT }}>
      <ConditionBadge trip={trip} diameter={32} palette={palette} />
      <FlexWidget style={FLEXIBLE_WIDTH_STYLE}>
        <FlexWidget style={ROW_STYLE}>
          <FlexWidget style={FLEXIBLE_WIDTH_STYLE}>
            <Label text={trip.name} variant="title" palette={palette} />
          </FlexWidget>
          {hasWideSummary && <FlexWidget style={valueStyle}>{value}</FlexWidget>}
        </FlexWidget>
        <Label text={trip.summary} variant="detail" palette={palette} />
      </FlexWidget>
      {!hasWideSummary && value}
    </FlexWidget>
  );
}

function TripList({
  content: { trips, footer },
  palette,
  width,
  height,
}: LayoutProps): JSX.Element {
  const rowCount = Math.max(1, Math.floor((height - PADDING_AND_FOOTER_HEIGHT) / ROW_HEIGHT));
  const isNarrow = width < WIDE_LIST_WIDTH * getFontScale();
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel="Upcoming trips"
      style={getContainerStyle(palette)}
    >
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        {trips.slice(0, rowCount).map((trip) => (
          <TripRow key={trip.url} trip={trip} palette={palette} isNarrow={isNarrow} />
        ))}
      </FlexWidget>
      {footer && (
        <Label
          text={footer.text}
          variant={footer.isStale ? 'staleNote' : 'note'}
          palette={palette}
        />
      )}
    </FlexWidget>
  );
}

function TripCard({ trip, palette }: TripProps): JSX.Element {
  return (
    <FlexWidget {...getLinkProps(trip)} style={{ ...getContainerStyle(palette), flexGap: 3 }}>
      <FlexWidget style={{ ...ROW_STYLE, marginBottom: 4 }}>
        <ConditionBadge trip={trip} diameter={36} palette={palette} />
        <FlexWidget style={TRAILING_STYLE}>
          {trip.temperatures && (
            <Label text={trip.temperatures} variant="title" palette={palette} maxLines={2} />
          )}
        </FlexWidget>
      </FlexWidget>
      <Label text={trip.name} variant="title" palette={palette} />
      <Label text={trip.departure} variant="detail" palette={palette} maxLines={2} />
      {trip.hazard ? (
        <HazardBadge text={trip.hazard} palette={palette} />
      ) : (
        <Label text={trip.conditionLabel} variant="detail" palette={palette} />
      )}
      {trip.footnote && (
        <Label text={trip.footnote} variant="note" palette={palette} maxLines={2} />
      )}
    </FlexWidget>
  );
}

function Message({ message, palette }: { message: WidgetMessage; palette: Palette }): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${message.title}. ${message.body}`}
      style={getContainerStyle(palette)}
    >
      <Label text={message.title} variant="title" palette={palette} maxLines={2} />
      <Label text={message.body} variant="detail" palette={palette} maxLines={2} />
    </FlexWidget>
  );
}

export function AndroidWidgetLayout(props: LayoutProps): JSX.Element {
  const { content, palette, width } = props;
  const [firstTrip] = content.trips;
  if (content.message) return <Message message={content.message} palette={palette} />;
  if (firstTrip && width < MIN_LIST_WIDTH) return <TripCard trip={firstTrip} palette={palette} />;
  return <TripList {...props} />;
}
