import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/Button';
import { XIcon } from '../../src/components/icons';
import { joinParts } from '../../src/lib/format/text';
import { useNow } from '../../src/stores/hooks';
import { SCREEN_MARGIN, SPACING } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/useTheme';
import { devSettings } from '../devSettings';
import { openDevLink } from '../services/devLinks';
import { WidgetPreview } from '../widget/WidgetPreview';
import { DevMenu } from './DevMenu';

const MARKER_THICKNESS = 14;
const MARKER_CHARACTER_WIDTH = 5.2;

/** A tab inside the right screen margin, where it covers no content. */
function DevMarker({ onPress }: { onPress(): void }): ReactElement {
  const { weatherSource, hasStraightLineRoutes, faults, clockOffsetMs } = useStore(devSettings);
  const label = joinParts(
    weatherSource === 'sample' ? 'Sample weather' : 'Live weather',
    hasStraightLineRoutes && 'straight lines',
    clockOffsetMs !== 0 && 'clock moved',
    Object.values(faults).some((fault) => fault !== 'none') && 'fault on',
  );
  const length = label.length * MARKER_CHARACTER_WIDTH + SPACING.lg;
  return (
    <Pressable
      testID="dev-marker"
      role="button"
      aria-label="Dev menu"
      hitSlop={{ left: 6 }}
      style={[styles.marker, { height: length, backgroundColor: useTheme().border }]}
      onPress={onPress}
    >
      <View style={[styles.markerLabel, { width: length }]}>
        <AppText
          variant="footnote"
          align="center"
          allowFontScaling={false}
          style={styles.markerText}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

export function DevOverlay(): ReactElement {
  const now = useNow();
  const { top } = useSafeAreaInsets();
  const [view, setView] = useState<'marker' | 'menu' | 'widgets' | 'error'>('marker');
  const closeView = (): void => setView('marker');
  if (view === 'error') throw new Error('The dev menu forced a render error');

  if (view === 'widgets') {
    return (
      <View style={StyleSheet.absoluteFill}>
        <WidgetPreview
          now={now}
          onOpenUrl={(url) => {
            closeView();
            openDevLink(url);
          }}
        />
        <View style={[styles.closeButton, { top: top + SPACING.sm }]}>
          <IconButton icon={XIcon} label="Close the widget preview" onPress={closeView} />
        </View>
      </View>
    );
  }
  return (
    <>
      <DevMarker onPress={() => setView('menu')} />
      {view === 'menu' && (
        <DevMenu
          onClose={closeView}
          onShowWidgets={() => setView('widgets')}
          onForceError={() => setView('error')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: MARKER_THICKNESS,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
  },
  markerLabel: { transform: [{ rotate: '-90deg' }] },
  markerText: { fontSize: 10, lineHeight: MARKER_THICKNESS },
  closeButton: { position: 'absolute', left: SCREEN_MARGIN },
});
