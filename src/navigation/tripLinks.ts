import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';

import type { RouteParameters } from './routes';

/** The part of React Native's `Linking` that the app uses. */
export interface LinkSource {
  getInitialURL(): Promise<string | null | undefined>;
  addEventListener(type: 'url', listener: (event: { url: string }) => void): { remove(): void };
}

const TRIP_LINK_PATTERN = /^fairmile:\/\/trips\/([^/?#]+)/i;

/** The navigator mounts again after an error, and must not reopen the link that caused it. */
const launchedSources = new WeakSet<LinkSource>();

/** Opens each `fairmile://trips/<id>` link directly above the list. Returns a cleanup function. */
export function subscribeToTripLinks(
  links: LinkSource,
  navigation: NavigationContainerRef<RouteParameters>,
): () => void {
  function openLink(url: string | null | undefined): void {
    const tripId = url?.match(TRIP_LINK_PATTERN)?.[1];
    if (!tripId) return;
    navigation.dispatch(
      CommonActions.reset({
        routes: [{ name: 'TripList' }, { name: 'TripDetail', params: { tripId } }],
      }),
    );
  }

  if (!launchedSources.has(links)) void links.getInitialURL().then(openLink);
  launchedSources.add(links);
  const subscription = links.addEventListener('url', ({ url }) => openLink(url));
  return () => subscription.remove();
}
