import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/Card';
import { playErrorHaptic, playSuccessHaptic } from '../../components/haptics';
import { CircleAlertIcon } from '../../components/icons';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ConfirmButtons, Sheet } from '../../components/Sheet';
import { hideToast } from '../../components/toast';
import { validateDraft } from '../../lib/draft/validation';
import type { ScreenProps } from '../../navigation/routes';
import { hasUnsavedChanges } from '../../stores/draftStore';
import { useStores } from '../../stores/hooks';
import { SPACING } from '../../theme/metrics';
import { DayList } from './DayList';
import { NameCard } from './NameCard';
import { SingleDayCard } from './SingleDayCard';
import { WhenCard } from './WhenCard';

/** The space left above an error that is scrolled into view. */
const ERROR_SCROLL_MARGIN = 80;

export function TripEditorScreen({ navigation }: ScreenProps<'TripEditor'>): ReactElement {
  const stores = useStores();
  const state = useStore(stores.draft);
  const { draft, saveState } = state;
  const [isNewTrip] = useState(() => !stores.trips.getState().records.has(draft.id));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [invalidDayCount, setInvalidDayCount] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const invalidDayRef = useRef<View>(null);
  const animated = !useReducedMotion();
  const errors = validateDraft(draft);
  const showsErrors = saveState === 'invalid';

  usePreventRemove(hasUnsavedChanges(state), ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(() => {
    if (saveState === 'saved') navigation.popTo('TripDetail', { tripId: draft.id });
  }, [saveState, navigation, draft.id]);

  // A toast's Edit or Undo belongs to one draft, and must not act on the next.
  useEffect(() => {
    hideToast();
    return hideToast;
  }, []);

  function revealFirstError(): void {
    const scrollTo = (y: number): void =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - ERROR_SCROLL_MARGIN), animated });
    if (errors.name !== null) scrollTo(0);
    else if (contentRef.current)
      invalidDayRef.current?.measureLayout(contentRef.current, (_, y) => scrollTo(y));
    AccessibilityInfo.announceForAccessibility(errors.name ?? errors.days.find(Boolean) ?? '');
  }

  async function saveTrip(): Promise<void> {
    Keyboard.dismiss();
    const result = await state.saveDraft();
    if (result === 'invalid') revealFirstError();
    if (result === 'saved') playSuccessHaptic();
    else if (result !== 'saving') playErrorHaptic();
  }

  return (
    <Screen>
      <ScreenHeader isDismissible title={isNewTrip ? 'New Trip' : 'Edit Trip'} />
      <ScreenContent ref={scrollRef} hasFooter>
        <View ref={contentRef} collapsable={false} style={{ gap: SPACING.md }}>
          <NameCard error={showsErrors ? errors.name : null} autoFocus={isNewTrip} />
          <SectionLabel>When</SectionLabel>
          <WhenCard
            invalidDayCount={invalidDayCount}
            onInvalidDayCountChange={setInvalidDayCount}
          />
          <SectionLabel>{draft.dayCount === 1 ? 'Drive' : 'Days'}</SectionLabel>
          {draft.dayCount === 1 ? (
            <View ref={invalidDayRef} collapsable={false}>
              <SingleDayCard error={showsErrors ? errors.days[0] : null} />
            </View>
          ) : (
            <DayList errors={errors.days} showsErrors={showsErrors} invalidDayRef={invalidDayRef} />
          )}
        </View>
      </ScreenContent>
      <ScreenFooter>
        {saveState === 'failed' && (
          <Banner
            tone="danger"
            icon={CircleAlertIcon}
            title="Couldn’t save this trip."
            message="Your changes are still here. Free some storage and try again."
          />
        )}
        <Button
          label="Save"
          disabled={invalidDayCount !== null}
          aria-busy={saveState === 'saving'}
          onPress={saveTrip}
        />
      </ScreenFooter>
      {blockedAction && (
        <Sheet
          title={isNewTrip ? 'Discard this trip?' : 'Discard your changes?'}
          message="What you entered hasn’t been saved."
          onClose={() => setBlockedAction(null)}
        >
          <ConfirmButtons
            confirm={{
              label: 'Discard',
              onPress: () => {
                setBlockedAction(null);
                navigation.dispatch(blockedAction);
              },
            }}
            cancel={{ label: 'Keep editing', onPress: () => setBlockedAction(null) }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
