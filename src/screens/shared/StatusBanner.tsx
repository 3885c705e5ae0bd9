import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '../../components/Banner';
import {
  ClockIcon,
  CloudOffIcon,
  DatabaseIcon,
  HourglassIcon,
  WifiOffIcon,
} from '../../components/icons';
import { CONTENT_WIDTH_STYLE } from '../../components/Screen';
import { isStale } from '../../lib/forecast/freshness';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { formatAge, formatFetchTime } from '../../lib/format/times';
import { useIsOffline, useLocale, useNow, useStores } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';

export const OFFLINE_BANNER: BannerProps = {
  tone: 'inverse',
  icon: WifiOffIcon,
  title: 'You’re offline.',
};

interface StatusBannerProps {
  forecast: TripForecast;
  onRetry(): void;
}

function useStatusBanner({ forecast, onRetry }: StatusBannerProps): BannerProps | null {
  const { connection, refresh } = useStores();
  const now = useNow();
  const locale = useLocale();
  const isOffline = useIsOffline();
  const outage = useStore(connection, (state) => state.weatherOutage);
  const error = useStore(refresh, ({ errors }) => errors.get(forecast.trip.id));

  const { lastUpdatedAt } = forecast;
  const staleMessage =
    lastUpdatedAt !== null && isStale(forecast, now)
      ? `This forecast is ${formatAge(lastUpdatedAt, now)} old.`
      : undefined;
  const retry = { label: 'Try again', onPress: onRetry };

  if (isOffline) {
    const message =
      lastUpdatedAt === null
        ? 'Your trip is saved.'
        : `Showing the ${formatFetchTime(lastUpdatedAt, now, locale)} forecast.`;
    return { ...OFFLINE_BANNER, message: staleMessage ?? message };
  }
  if (outage && error) {
    const message = [
      staleMessage,
      `Trying again at ${formatFetchTime(outage.retryAt, now, locale)}.`,
    ]
      .join(' ')
      .trim();
    return { tone: 'warning', icon: HourglassIcon, title: 'The weather service is busy.', message };
  }
  if (error === 'storage') {
    const message = 'Free some storage on your phone.';
    return {
      tone: 'danger',
      icon: DatabaseIcon,
      title: 'Couldn’t save the forecast.',
      message,
      action: retry,
    };
  }
  if (error) {
    return {
      tone: 'warning',
      icon: CloudOffIcon,
      title: 'Couldn’t update the weather.',
      message: staleMessage,
      action: retry,
    };
  }
  if (staleMessage)
    return {
      tone: 'warning',
      icon: ClockIcon,
      title: staleMessage,
      action: { ...retry, label: 'Update' },
    };
  return null;
}

/** Holds a banner between the header and the scrolling content. */
export function PinnedBanner(props: BannerProps): ReactElement {
  return (
    <View style={[CONTENT_WIDTH_STYLE, { paddingVertical: SPACING.xs, marginBottom: SPACING.xs }]}>
      <Banner {...props} />
    </View>
  );
}

/** The most important reason, if any, why the forecast on screen may be out of date. */
export function StatusBanner(props: StatusBannerProps): ReactElement | null {
  const banner = useStatusBanner(props);
  return banner && <PinnedBanner {...banner} />;
}
