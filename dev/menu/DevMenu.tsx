import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/Button';
import { SectionLabel } from '../../src/components/Card';
import { RouteIcon } from '../../src/components/icons';
import { Row } from '../../src/components/layout';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { Sheet } from '../../src/components/Sheet';
import { SwitchRow } from '../../src/components/SwitchRow';
import { useSaveAction } from '../../src/components/useSaveAction';
import { DAY_MS, HOUR_MS } from '../../src/lib/time/units';
import { toLocalDate, toLocalTime } from '../../src/lib/time/zones';
import type { Stores } from '../../src/stores/createStores';
import { useLocale, useNow, useStores } from '../../src/stores/hooks';
import { devSettings } from '../devSettings';
import { loadSampleTrips, reloadRoutes, switchWeatherSource } from './devActions';
import { FaultControls } from './FaultControls';

const CLOCK_STEPS_MS = {
  '+1 hour': HOUR_MS,
  '+7 hours': 7 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};
const CHIP_ROW_STYLE = { columnGap: 6 };

interface DevMenuProps {
  onClose(): void;
  onShowWidgets(): void;
  onForceError(): void;
}

export function DevMenu({ onClose, onShowWidgets, onForceError }: DevMenuProps): ReactElement {
  const stores = useStores();
  const { weatherSource, usesStraightLineFallback, clockOffsetMs } = useStore(devSettings);
  const now = useNow();
  const { timeZone } = useLocale();
  const runSave = useSaveAction();

  function runAction(action: (stores: Stores) => Promise<void>): void {
    void runSave(() => action(stores)).then(onClose);
  }

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <Row wraps style={CHIP_ROW_STYLE}>
        <Chip
          tone="accent"
          label="Load sample trips"
          onPress={() => runAction(() => loadSampleTrips(stores, 'everyday'))}
        />
        <Chip tone="accent" label="Preview widgets" onPress={onShowWidgets} />
        <Chip
          label="Load a 60-day trip"
          onPress={() => runAction(() => loadSampleTrips(stores, 'large'))}
        />
        <Chip label="Reload routes" onPress={() => runAction(reloadRoutes)} />
        <Chip label="Throw an error" onPress={onForceError} />
      </Row>
      <SegmentedControl
        label="Weather source"
        options={{ sample: 'Sample weather', live: 'Live Open-Meteo' }}
        value={weatherSource}
        onChange={(source) => runSave(() => switchWeatherSource(stores, source))}
      />
      <SwitchRow
        icon={RouteIcon}
        label="Straight lines outside imported roads"
        isOn={usesStraightLineFallback}
        onChange={(isOn) => devSettings.setState({ usesStraightLineFallback: isOn })}
      />
      <SectionLabel>{`Clock: ${toLocalDate(now, timeZone)} ${toLocalTime(now, timeZone)}`}</SectionLabel>
      <Row wraps style={CHIP_ROW_STYLE}>
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => devSettings.setState({ clockOffsetMs: clockOffsetMs + stepMs })}
          />
        ))}
        <Chip label="Reset" onPress={() => devSettings.setState({ clockOffsetMs: 0 })} />
      </Row>
      <FaultControls />
    </Sheet>
  );
}
