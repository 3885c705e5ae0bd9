import { Fragment, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SectionLabel } from '../../src/components/Card';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { devSettings, type Faults } from '../devSettings';

const HTTP_FAULT_LABELS = {
  none: 'None',
  unreachable: 'Unreachable',
  timeout: 'Timeout',
  'rate-limited': '429',
  'server-error': '500',
  'login-page': 'Login page',
};

const FAULT_LABELS: { [Name in keyof Faults]: Record<Faults[Name], string> } = {
  network: { none: 'None', offline: 'Offline' },
  weather: HTTP_FAULT_LABELS,
  backend: HTTP_FAULT_LABELS,
  location: { none: 'None', refused: 'Refused', unavailable: 'Unavailable' },
  map: { none: 'None', 'no-tiles': 'No tiles' },
  database: {
    none: 'None',
    'disk-full': 'Disk full',
    unopenable: 'Fails at next launch',
    'newer-version': 'Newer at next launch',
  },
};

export function FaultControls(): ReactElement[] {
  const { faults } = useStore(devSettings);
  return (Object.keys(FAULT_LABELS) as (keyof Faults)[]).map((name) => (
    <Fragment key={name}>
      <SectionLabel>{`${name} fault`}</SectionLabel>
      <SegmentedControl<string>
        label={`${name} fault`}
        options={FAULT_LABELS[name]}
        value={faults[name] ?? 'none'}
        onChange={(fault) => devSettings.setState({ faults: { ...faults, [name]: fault } })}
      />
    </Fragment>
  ));
}
