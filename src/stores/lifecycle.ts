import { findNextOccurrenceDate } from '../lib/schedule/recurrence';
import { MINUTE_MS } from '../lib/time/units';
import type { Services } from '../services/services';
import type { StateStores } from './createStores';
import { createWidgetPublisher } from './widgetPublisher';

/** How often an open app checks whether its forecasts are due for the automatic refresh. */
const REFRESH_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Starts the automatic refresh from the app's events. */
export interface Lifecycle {
  /** Loads the stored data unless it is loaded, refreshes it, and then updates the widget. */
  loadAndRefresh(): Promise<void>;
  /** Follows the clock, the network and the settings. Returns a function that stops this. */
  startMonitoring(): () => void;
  handleForeground(): Promise<void>;
}

export function createLifecycle(services: Services, stores: StateStores): Lifecycle {
  const { settings, clock, connection, trips, refresh, placeShortcuts } = stores;
  const widgetPublisher = createWidgetPublisher(services, stores);
  let lastRefreshAt = services.clock.getNow();

  async function refreshAllTrips(): Promise<void> {
    lastRefreshAt = clock.getState().updateNow();
    await refresh.getState().refreshAllTrips();
    // Expired rows are never displayed, so a failed deletion can wait for the next refresh.
    await trips
      .getState()
      .deleteExpiredForecasts()
      .catch(() => {});
  }

  function handleClockTick(): void {
    const now = clock.getState().updateNow();
    const hasNewOccurrence = [...trips.getState().records.values()].some(
      (record) => findNextOccurrenceDate(record, now) !== record.schedule.startDate,
    );
    if (hasNewOccurrence || Math.abs(now - lastRefreshAt) >= REFRESH_CHECK_INTERVAL_MS)
      void refreshAllTrips();
  }

  function handleNetworkChange(isConnected: boolean): void {
    const hasReconnected = isConnected && !connection.getState().isConnected;
    connection.setState({ isConnected });
    if (hasReconnected) void refreshAllTrips();
  }

  return {
    async loadAndRefresh() {
      if (trips.getState().loadState !== 'ready') {
        await Promise.all([
          settings.getState().loadSettings(),
          placeShortcuts.getState().loadShortcuts(),
        ]);
        await trips.getState().loadTrips();
      }
      // The system can end a background task before slow requests do, so each change is published.
      const stopPublishing = widgetPublisher.startPublishing();
      await refreshAllTrips();
      stopPublishing();
      await widgetPublisher.publishTimeline();
    },

    startMonitoring() {
      const cleanups = [
        services.clock.subscribe(handleClockTick),
        services.network.subscribe(handleNetworkChange),
        settings.subscribe((state, previous) => {
          if (state.settings.vehicle !== previous.settings.vehicle) void refreshAllTrips();
        }),
        widgetPublisher.startPublishing(),
        refresh.getState().cancelRetry,
      ];
      return () => cleanups.forEach((cleanup) => cleanup());
    },

    async handleForeground() {
      settings.getState().reloadLocale();
      await Promise.all([placeShortcuts.getState().loadShortcuts(), refreshAllTrips()]);
    },
  };
}
