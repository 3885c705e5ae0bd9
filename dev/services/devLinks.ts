import { Linking } from 'react-native';

import type { LinkSource } from '../../src/navigation/tripLinks';

const listeners = new Set<(event: { url: string }) => void>();

/** Delivers `url` as a tap on a widget would. Neither Expo Go nor a browser has the app's scheme. */
export function openDevLink(url: string): void {
  listeners.forEach((listener) => listener({ url }));
}

export const devLinks: LinkSource = {
  /** A cold start takes its link from the launch URL: `?link=fairmile://trips/<id>`. */
  getInitialURL: async () => (await Linking.getInitialURL())?.split('?link=')[1],
  addEventListener(_, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
