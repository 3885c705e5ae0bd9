import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { ListCard, SectionLabel } from '../../components/Card';
import { Icon, IconDisc } from '../../components/Icon';
import {
  CloudIcon,
  ExternalLinkIcon,
  MapIcon,
  NavigationIcon,
  ServerIcon,
  SmartphoneIcon,
  type IconComponent,
} from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../theme/metrics';

const SOURCES = [
  {
    title: 'Weather data by Open-Meteo.com',
    subtitle: 'Grouped by Fairmile into conditions and hazards',
    url: 'https://open-meteo.com/',
  },
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Roads, places and time zones, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'GeoNames', subtitle: 'The world’s towns', url: 'https://www.geonames.org/' },
  {
    title: 'CC BY 4.0',
    subtitle: 'The licence of the weather and town data',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    title: 'Figtree',
    subtitle: 'The font, under the SIL Open Font License',
    url: 'https://github.com/erikdkennedy/figtree',
  },
  {
    title: 'Lucide',
    subtitle: 'The icons, under the ISC licence',
    url: 'https://lucide.dev/license',
  },
];

function Statement({
  icon,
  title,
  children,
}: {
  icon: IconComponent;
  title: string;
  children: string;
}): ReactElement {
  return (
    <Row gap="md" style={{ alignItems: 'flex-start', paddingVertical: SPACING.md }}>
      <IconDisc icon={icon} fill="accentFill" color="accent" />
      <Column fills>
        <AppText weight="semibold">{title}</AppText>
        <Caption>{children}</Caption>
      </Column>
    </Row>
  );
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Privacy and data" />
      <ScreenContent>
        <ListCard>
          <Statement icon={SmartphoneIcon} title="Your trips stay on your phone">
            There is no account, advertising or tracking. Trip names, dates and settings are kept
            only here, and in your phone’s own backups.
          </Statement>
        </ListCard>
        <SectionLabel>What leaves your phone</SectionLabel>
        <ListCard>
          <Statement icon={ServerIcon} title="To Fairmile’s server">
            What you type in search, and the coordinates of your stops. The server doesn’t store or
            log either.
          </Statement>
          <Statement icon={CloudIcon} title="To Open-Meteo">
            Points along your routes, rounded to about 100 m, also when forecasts update in the
            background. Open-Meteo keeps its logs for 90 days.
          </Statement>
          <Statement icon={MapIcon} title="To Google Maps">
            The area you view on a map, with the device and usage details that Google Maps collects.
          </Statement>
          <Statement icon={NavigationIcon} title="Your location">
            It’s read once each time you tap Current location. It then becomes a stop, and is sent
            like any other.
          </Statement>
        </ListCard>
        <Caption>Like any website, each of these services also sees your IP address.</Caption>
        <SectionLabel>Data sources</SectionLabel>
        <ListCard>
          {SOURCES.map(({ url, ...texts }) => (
            <ListRow
              key={url}
              role="link"
              {...texts}
              trailing={<Icon icon={ExternalLinkIcon} size={16} />}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
