import { memo, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export const WeatherAttribution = memo(function WeatherAttribution(): ReactElement {
  const textProps = { variant: 'footnote', color: 'secondaryText', isCompact: true } as const;
  return (
    <Touchable
      role="link"
      style={{ alignSelf: 'center' }}
      onPress={() => Linking.openURL('https://open-meteo.com/')}
    >
      <AppText {...textProps}>
        Weather data by{' '}
        <AppText {...textProps} style={{ textDecorationLine: 'underline' }}>
          Open-Meteo.com
        </AppText>
      </AppText>
    </Touchable>
  );
});
