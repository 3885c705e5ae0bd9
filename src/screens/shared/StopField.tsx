import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '../../components/AppText';
import { Chevron } from '../../components/Icon';
import { Column } from '../../components/layout';
import { StopNode } from '../../components/StopNode';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { Place, StopKind } from '../../lib/trip/model';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

const KIND_LABELS: Record<StopKind, string> = { start: 'Start', rest: 'Rest stop', end: 'End' };

interface StopFieldProps extends TouchableProps {
  kind: StopKind;
  place: Place | null;
}

/** A stop of the draft, as a button. */
export function StopField({ kind, place, style, ...props }: StopFieldProps): ReactElement {
  const name = place?.name ?? 'Choose a place';
  return (
    <Touchable
      aria-label={`${KIND_LABELS[kind]}: ${name}`}
      style={[styles.field, style]}
      {...props}
    >
      <StopNode kind={kind} />
      <Column fills>
        <Caption>{KIND_LABELS[kind]}</Caption>
        <AppText variant="subtitle" color={place ? 'text' : 'accent'}>
          {name}
        </AppText>
      </Column>
      {kind !== 'rest' && <Chevron />}
    </Touchable>
  );
}

/** A day's start or end, which opens Place Search. */
export function EndpointField({
  dayIndex,
  kind,
  place,
}: {
  dayIndex: number;
  kind: 'start' | 'end';
  place: Place | null;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <StopField
      kind={kind}
      place={place}
      onPress={() => navigation.navigate('PlaceSearch', { dayIndex, target: { kind } })}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
