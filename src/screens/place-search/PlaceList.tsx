import type { ReactElement } from 'react';

import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import {
  BedDoubleIcon,
  BuildingComplexIcon,
  CoffeeIcon,
  FuelIcon,
  HouseIcon,
  LandmarkIcon,
  MapPinIcon,
  MountainIcon,
  PlaneIcon,
  SignpostIcon,
  TentIcon,
  TreesIcon,
  type IconComponent,
} from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import type { PlaceKind, PlaceSuggestion } from '../../lib/trip/model';

const KIND_ICONS: Record<PlaceKind, IconComponent> = {
  city: BuildingComplexIcon,
  town: HouseIcon,
  street: SignpostIcon,
  park: TreesIcon,
  sight: LandmarkIcon,
  campsite: TentIcon,
  hotel: BedDoubleIcon,
  fuel: FuelIcon,
  rest_area: CoffeeIcon,
  airport: PlaneIcon,
  pass: MountainIcon,
  coordinates: MapPinIcon,
};

interface PlaceListProps {
  places: PlaceSuggestion[];
  testID: string;
  onPick(place: PlaceSuggestion): void;
}

export function PlaceList({ places, testID, onPick }: PlaceListProps): ReactElement {
  return (
    <ListCard testID={testID}>
      {places.map((place) => (
        <ListRow
          key={`${place.name},${place.lat},${place.lon}`}
          title={place.name}
          subtitle={place.region}
          leading={<IconDisc icon={KIND_ICONS[place.kind]} />}
          onPress={() => onPick(place)}
        />
      ))}
    </ListCard>
  );
}
