import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX, ReactNode } from 'react';

import type { WidgetContent, WidgetTrip } from '../../lib/widget/model';
import type { WidgetPalettes } from '../widgetPalettes';

export interface IosWidgetData {
  content: WidgetContent;
  palettes: WidgetPalettes;
}

export interface IosWidgetProps {
  /**
   * IosWidgetData as JSON, because props are stored in UserDefaults, which cannot hold null.
   * Undefined for WidgetKit's placeholder.
   */
  json?: string;
}

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates.
 * It can refer only to its parameters and to @expo/ui's exports under their own names. Spread
 * syntax and array destructuring are unavailable too, because Babel compiles them to helpers.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  if (!props.json) {
    return (
      <VStack spacing={6} modifiers={[containerBackground('clear', 'widget')]}>
        <Image systemName="cloud.sun" size={22} />
        <Text modifiers={[font({ size: 15, weight: 'semibold' })]}>Open Fairmile</Text>
      </VStack>
    );
  }

  const { content, palettes }: IosWidgetData = JSON.parse(props.json);
  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const renderingMode = environment.widgetRenderingMode;
  // The lock screen and a tinted home screen discard hues, so an opaque fill would hide its text.
  const hasFills = !isLockScreen && renderingMode !== 'accented' && renderingMode !== 'vibrant';
  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const colors = hasFills ? palette : { text: 'white', secondaryText: 'white', warning: 'white' };
  const symbols = {
    clear: 'sun.max',
    cloudy: 'cloud',
    fog: 'cloud.fog',
    rain: 'cloud.rain',
    snow: 'snowflake',
    freezing: 'cloud.hail',
    thunder: 'cloud.bolt',
    unknown: 'minus',
  } as const;
  const textStyles = {
    title: { size: 14, weight: 'semibold', color: colors.text },
    detail: { size: 12, weight: 'regular', color: colors.secondaryText },
    hazard: { size: 12, weight: 'semibold', color: colors.warning },
    note: { size: 11, weight: 'regular', color: colors.secondaryText },
    staleNote: { size: 11, weight: 'semibold', color: colors.warning },
  } as const;

  function renderText(
    text: string | null,
    style: keyof typeof textStyles,
    lineCount = 1,
  ): ReactNode {
    const { size, weight, color } = textStyles[style];
    const fit = [lineLimit(lineCount), minimumScaleFactor(0.8)];
    return (
      <Text modifiers={fit.concat(font({ size, weight }), foregroundStyle(color))}>{text}</Text>
    );
  }

  function renderCondition({ condition, isNight }: WidgetTrip, diameter: number): ReactNode {
    const symbol = condition === 'clear' && isNight ? 'moon' : symbols[condition];
    const fill = hasFills ? palette.conditions[condition] : 'clear';
    return (
      <Image
        systemName={symbol}
        color={hasFills ? palette.onConditions[condition] : colors.text}
        modifiers={[
          font({ size: Math.max(11, diameter / 2), weight: 'medium' }),
          frame({ width: diameter, height: diameter }),
          background(fill, shapes.circle()),
        ]}
      />
    );
  }

  function renderHazard(hazard: string, lineCount = 1): ReactNode {
    const fill = background(palette.warningFill, shapes.roundedRectangle({ cornerRadius: 8 }));
    return (
      <HStack
        spacing={4}
        modifiers={hasFills ? [padding({ horizontal: 7, vertical: 3 }), fill] : []}
      >
        <Image systemName="exclamationmark.triangle" size={11} color={colors.warning} />
        {renderText(hazard, 'hazard', lineCount)}
      </HStack>
    );
  }

  function renderRow(trip: WidgetTrip): ReactNode {
    const value = trip.hazard ? renderHazard(trip.hazard) : renderText(trip.temperatures, 'title');
    return (
      <Link
        key={trip.url}
        destination={trip.url}
        modifiers={[accessibilityLabel(trip.accessibilityLabel)]}
      >
        <HStack spacing={8} modifiers={[frame({ maxHeight: 48 })]}>
          {renderCondition(trip, 30)}
          <VStack alignment="leading" spacing={0}>
            <HStack spacing={0}>
              {renderText(trip.name, 'title')}
              <Spacer minLength={4} />
              {trip.hasWideSummary && value}
            </HStack>
            {renderText(trip.summary, 'detail')}
          </VStack>
          {!trip.hasWideSummary && value}
        </HStack>
      </Link>
    );
  }

  function renderCard(trip: WidgetTrip): ReactNode {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack>
          {renderCondition(trip, 36)}
          <Spacer minLength={4} />
          {renderText(trip.temperatures, 'title')}
        </HStack>
        <Spacer minLength={0} />
        {renderText(trip.name, 'title')}
        {renderText(trip.departure, 'detail')}
        {trip.hazard ? renderHazard(trip.hazard, 2) : renderText(trip.conditionLabel, 'detail')}
        {renderText(trip.footnote, 'note', 2)}
      </VStack>
    );
  }

  function renderLockScreen(trip: WidgetTrip): ReactNode {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(trip.name, 'title')}
        {renderText(trip.departure, 'detail')}
        <HStack spacing={4}>
          {renderCondition(trip, 14)}
          {!trip.hasLandmark && renderText(trip.conditionLabel, 'detail')}
          {trip.hazard && renderHazard(trip.hazard)}
        </HStack>
        {renderText(trip.footnote, 'note')}
      </VStack>
    );
  }

  function renderList({ trips, message, footer }: WidgetContent): ReactNode {
    return (
      <VStack alignment="leading" spacing={0}>
        {message && !isLockScreen && (
          <Image systemName="car" color={palette.accent} modifiers={[padding({ bottom: 6 })]} />
        )}
        {message && renderText(message.title, 'title')}
        {message && renderText(message.body, 'detail', 2)}
        {trips.map(renderRow)}
        {trips.length > 0 && <Spacer minLength={0} />}
        {footer && renderText(footer.text, footer.isStale ? 'staleNote' : 'note')}
      </VStack>
    );
  }

  const surface = isLockScreen ? 'clear' : palette.surface;
  const showsRows = environment.widgetFamily === 'systemMedium' && content.trips.length > 1;
  const container = [
    padding(isLockScreen ? { all: 1 } : { horizontal: 14, vertical: showsRows ? 10 : 14 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    // iOS 16 ignores containerBackground, and StandBy removes it from behind the palette's text.
    background(hasFills ? surface : 'clear'),
    containerBackground(surface, 'widget'),
  ];
  const trip = content.trips[0];
  if (showsRows || !trip) return <VStack modifiers={container}>{renderList(content)}</VStack>;

  const link = [
    widgetURL(trip.url),
    accessibilityElement(),
    accessibilityLabel(trip.accessibilityLabel),
  ];
  return (
    <VStack modifiers={container.concat(link)}>
      {isLockScreen ? renderLockScreen(trip) : renderCard(trip)}
    </VStack>
  );
}
