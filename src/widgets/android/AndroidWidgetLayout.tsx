import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetMessage, WidgetTrip } from '../../lib/widget/model';
import type { Palette } from '../../theme/palettes';
import { ConditionBadge, getFontScale, HazardBadge, Label } from './elements';
import { buildRouteSvg } from './iconSvg';
import { getRowLayout } from './rowLayout';

// react-native-android-widget calls these components as plain functions, outside React, so they
// cannot use hooks or fragments, or return null. Sizes are in dp.

const MIN_LIST_WIDTH = 230;
const TALL_CARD_HEIGHT = 170;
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

function TripRow({ trip, palette, width }: TripProps & { width: number }): JSX.Element {
  const { hasWideSummary, summaryVariant } = getRowLayout(trip, width / getFontScale());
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
        <Label text={trip.summary} variant={summaryVariant} palette={palette} />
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
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel="Upcoming trips"
      style={getContainerStyle(palette)}
    >
      <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1 }}>
        {trips.slice(0, rowCount).map((trip) => (
          <TripRow key={trip.url} trip={trip} palette={palette} width={width} />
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

function TripCard({ trip, palette, isTall }: TripProps & { isTall: boolean }): JSX.Element {
  const labelProps = { palette, maxLines: isTall ? 2 : 1 };
  const name = <Label text={trip.name} variant="title" palette={palette} />;
  const temperatures = (
    <FlexWidget style={TRAILING_STYLE}>
      {trip.temperatures && <Label text={trip.temperatures} variant="title" {...labelProps} />}
    </FlexWidget>
  );
  return (
    <FlexWidget {...getLinkProps(trip)} style={{ ...getContainerStyle(palette), flexGap: 3 }}>
      <FlexWidget style={ROW_STYLE}>
        <ConditionBadge trip={trip} diameter={isTall ? 36 : 24} palette={palette} />
        {isTall ? temperatures : name}
      </FlexWidget>
      {isTall && name}
      <Label text={trip.departure} variant="detail" {...labelProps} />
      {trip.hazard ? (
        <HazardBadge text={trip.hazard} {...labelProps} />
      ) : (
        <Label text={trip.conditionLabel} variant="detail" {...labelProps} />
      )}
      {trip.footnote && <Label text={trip.footnote} variant="note" {...labelProps} />}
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
      <SvgWidget
        svg={buildRouteSvg(palette.accent)}
        style={{ width: 26, height: 26, marginBottom: 6 }}
      />
      <Label text={message.title} variant="title" palette={palette} maxLines={2} />
      <Label text={message.body} variant="detail" palette={palette} maxLines={2} />
    </FlexWidget>
  );
}

export function AndroidWidgetLayout(props: LayoutProps): JSX.Element {
  const { content, palette, width, height } = props;
  const [firstTrip] = content.trips;
  if (content.message) return <Message message={content.message} palette={palette} />;
  if (firstTrip && (width < MIN_LIST_WIDTH || content.trips.length === 1)) {
    return <TripCard trip={firstTrip} palette={palette} isTall={height >= TALL_CARD_HEIGHT} />;
  }
  return <TripList {...props} />;
}
