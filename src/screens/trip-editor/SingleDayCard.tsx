import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Caption } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Chevron, Icon } from '../../components/Icon';
import { ClockIcon, CoffeeIcon } from '../../components/icons';
import { FieldRow, ListRow } from '../../components/ListRow';
import { getElement } from '../../lib/collections';
import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { DepartTimeField } from '../shared/DepartTimeField';
import { EndpointField } from '../shared/StopField';

/** A one-day trip's start and end, so that a simple drive needs no visit to the Day Editor. */
export function SingleDayCard({ error }: { error?: string | null }): ReactElement {
  const day = useStore(useStores().draft, ({ draft }) => getElement(draft.days, 0));
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <EndpointField dayIndex={0} kind="start" place={day.start} />
      <View>
        <EndpointField dayIndex={0} kind="end" place={day.end} />
        <FieldError style={{ marginLeft: SPACING.xxxl, marginBottom: SPACING.sm }}>
          {error}
        </FieldError>
      </View>
      <FieldRow icon={ClockIcon} label="Leave at">
        <DepartTimeField dayIndex={0} value={day.departTime} />
      </FieldRow>
      <ListRow
        title="Rest stops"
        leading={<Icon icon={CoffeeIcon} />}
        trailing={
          <>
            <Caption>{day.restStops.length || 'None'}</Caption>
            <Chevron />
          </>
        }
        onPress={() => navigation.navigate('DayEditor', { dayIndex: 0 })}
      />
    </ListCard>
  );
}
