import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AdjustStartDateScreen } from '../screens/adjust-start-date/AdjustStartDateScreen';
import { DayEditorScreen } from '../screens/day-editor/DayEditorScreen';
import { DepartureHoursScreen } from '../screens/departure-hours/DepartureHoursScreen';
import { PlaceSearchScreen } from '../screens/place-search/PlaceSearchScreen';
import { RouteMapScreen } from '../screens/route-map/RouteMapScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripDetailScreen } from '../screens/trip-detail/TripDetailScreen';
import { TripEditorScreen } from '../screens/trip-editor/TripEditorScreen';
import { TripListScreen } from '../screens/trip-list/TripListScreen';
import { useTheme } from '../theme/useTheme';
import type { RouteParameters } from './routes';
import { subscribeToTripLinks, type LinkSource } from './tripLinks';

const Stack = createNativeStackNavigator<RouteParameters>();

export function RootNavigator({ links }: { links: LinkSource }): ReactElement {
  const { isDark, background } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<RouteParameters>();
  const [isReady, setIsReady] = useState(false);
  useEffect(
    () => (isReady ? subscribeToTripLinks(links, navigation) : undefined),
    [isReady, links, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          title: 'Fairmile',
          headerShown: false,
          animation: useReducedMotion() ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="TripList" component={TripListScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="TripEditor" component={TripEditorScreen} />
        <Stack.Screen name="DayEditor" component={DayEditorScreen} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen
          name="RouteMap"
          component={RouteMapScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="AdjustStartDate" component={AdjustStartDateScreen} />
        <Stack.Screen name="DepartureHours" component={DepartureHoursScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
