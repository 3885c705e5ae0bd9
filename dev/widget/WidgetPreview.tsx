import type { JSX } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { formatDate } from '../../src/lib/format/dates';
import { formatClockTime } from '../../src/lib/format/times';
import type { Timestamp } from '../../src/lib/time/units';
import { toLocalDate, toLocalTime } from '../../src/lib/time/zones';
import { getCurrentContent } from '../../src/lib/widget/timeline';
import { getDeviceLocale } from '../../src/services/localeService';
import { SCREEN_MARGIN } from '../../src/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '../../src/theme/typography';
import { previewTimelineStore } from './previewWidgetService';
import { LockScreenWidget, MAX_WIDGET_WIDTH, MediumWidget, SmallWidget } from './previewWidgets';

interface WidgetPreviewProps {
  now: Timestamp;
  onOpenUrl: (url: string) => void;
}

function Wallpaper(): JSX.Element {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="widget-wallpaper" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#22305E" />
          <Stop offset="0.6" stopColor="#5B6DA8" />
          <Stop offset="1" stopColor="#C99C84" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#widget-wallpaper)" />
    </Svg>
  );
}

function Clock({ now }: { now: Timestamp }): JSX.Element {
  const locale = getDeviceLocale();
  const [digits] = formatClockTime(toLocalTime(now, locale.timeZone), locale).split(' ');
  return (
    <View style={styles.clock}>
      <Text style={styles.date}>
        {formatDate(toLocalDate(now, locale.timeZone), 'dddd, MMMM D')}
      </Text>
      <Text allowFontScaling={false} style={styles.time}>
        {digits}
      </Text>
    </View>
  );
}

/** Draws the published timeline's entry for `now` in the three iOS widget sizes. */
export function WidgetPreview({ now, onOpenUrl }: WidgetPreviewProps): JSX.Element {
  const content = getCurrentContent(useStore(previewTimelineStore), now);
  return (
    <View style={styles.container}>
      <Wallpaper />
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <Clock now={now} />
        <LockScreenWidget content={content} onOpenUrl={onOpenUrl} />
        <View style={styles.homeScreen}>
          <MediumWidget content={content} onOpenUrl={onOpenUrl} />
          <SmallWidget content={content} onOpenUrl={onOpenUrl} />
        </View>
      </ScrollView>
    </View>
  );
}

const CLOSE_BUTTON_AREA_HEIGHT = 56;

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollView: { marginTop: CLOSE_BUTTON_AREA_HEIGHT },
  content: {
    width: '100%',
    maxWidth: MAX_WIDGET_WIDTH + 2 * SCREEN_MARGIN,
    alignSelf: 'center',
    padding: SCREEN_MARGIN,
  },
  clock: { alignItems: 'center', marginTop: 3, marginBottom: 10 },
  date: { ...TEXT_STYLES.subtitle, color: 'white' },
  time: { fontFamily: FONT_FAMILIES.semibold, fontSize: 84, lineHeight: 88, color: 'white' },
  homeScreen: { marginTop: 68, gap: SCREEN_MARGIN },
});
