import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { version } from '../../../package.json';
import { AppText, Caption } from '../../components/AppText';
import { Card, ListCard, SectionLabel } from '../../components/Card';
import { Chevron, Icon } from '../../components/Icon';
import { EraserIcon, RulerIcon, ShieldCheckIcon, ThermometerIcon } from '../../components/icons';
import { FieldRow, ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ConfirmButtons, Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { SAVE_FAILED_MESSAGE, useSaveAction } from '../../components/useSaveAction';
import { formatSpeed } from '../../lib/format/units';
import {
  VEHICLE_PROFILES,
  type Locale,
  type Settings,
  type Vehicle,
} from '../../lib/settings/settings';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOffline, useStores } from '../../stores/hooks';

const OPTION_LABELS: { [Name in keyof Settings]: Record<Settings[Name], string> } = {
  tempUnit: { C: '°C', F: '°F' },
  distanceUnit: { km: 'km', mi: 'mi' },
  vehicle: { car: 'Car', rv: 'RV or trailer', motorcycle: 'Motorcycle' },
  appearance: { system: 'System', light: 'Light', dark: 'Dark' },
};

function SettingControl<Name extends keyof Settings>({
  name,
  label,
}: {
  name: Name;
  label: string;
}): ReactElement {
  const { settings, updateSettings } = useStore(useStores().settings);
  return (
    <SegmentedControl<Settings[Name]>
      label={label}
      options={OPTION_LABELS[name]}
      value={settings[name]}
      onChange={(value) =>
        updateSettings({ [name]: value }).catch(() => showToast(SAVE_FAILED_MESSAGE))
      }
    />
  );
}

function describeVehicle(vehicle: Vehicle, locale: Locale): string {
  const { durationFactor, strongGustKmh } = VEHICLE_PROFILES[vehicle];
  const pace =
    durationFactor > 1
      ? `, and adds ${Math.round((durationFactor - 1) * 100)}% to driving times`
      : '';
  return `Warns you about gusts from ${formatSpeed(strongGustKmh, locale)}${pace}.`;
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const stores = useStores();
  const { settings, locale } = useStore(stores.settings);
  const isOffline = useIsOffline();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  async function clearForecasts(): Promise<void> {
    closeSheet();
    await stores.trips.getState().clearForecasts();
    showToast('Cached forecasts cleared');
    void stores.refresh.getState().refreshAllTrips();
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenContent>
        <SectionLabel>Units</SectionLabel>
        <ListCard>
          <FieldRow icon={ThermometerIcon} label="Temperature">
            <SettingControl name="tempUnit" label="Temperature" />
          </FieldRow>
          <FieldRow icon={RulerIcon} label="Distance">
            <SettingControl name="distanceUnit" label="Distance" />
          </FieldRow>
        </ListCard>
        <SectionLabel>What you drive</SectionLabel>
        <Card>
          <SettingControl name="vehicle" label="What you drive" />
          <Caption>{describeVehicle(settings.vehicle, locale)}</Caption>
        </Card>
        <SectionLabel>Appearance</SectionLabel>
        <Card>
          <SettingControl name="appearance" label="Appearance" />
        </Card>
        <SectionLabel>Data</SectionLabel>
        <ListCard>
          <ListRow
            title="Clear cached forecasts"
            leading={<Icon icon={EraserIcon} />}
            onPress={() => setIsConfirming(true)}
          />
          <ListRow
            title="Privacy and data sources"
            leading={<Icon icon={ShieldCheckIcon} />}
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <AppText
          variant="footnote"
          color="secondaryText"
          align="center"
        >{`Fairmile ${version}`}</AppText>
      </ScreenContent>
      {isConfirming && (
        <Sheet
          title="Clear cached forecasts?"
          message={`Your trips and routes stay. Past trips lose their charts, and the others load a new forecast${isOffline ? ' once you’re back online' : ''}.`}
          onClose={closeSheet}
        >
          <ConfirmButtons
            confirm={{ label: 'Clear forecasts', onPress: () => runSave(clearForecasts) }}
            cancel={{ label: 'Cancel', onPress: closeSheet }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
