import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import type { WidgetTrip } from '../../lib/widget/model';
import type { Palette } from '../../theme/palettes';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { buildConditionSvg, buildHazardSvg } from './iconSvg';
import { LABEL_STYLES, type LabelVariant } from './labelStyles';

/** A widget cannot scroll, so its text follows the phone's text size only up to a limit. */
export function getFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), COMPACT_FONT_SCALE);
}

interface LabelProps {
  text: string;
  variant: LabelVariant;
  palette: Palette;
  maxLines?: number;
}

export function Label({ text, variant, palette, maxLines = 1 }: LabelProps): JSX.Element {
  const { fontSize, fontFamily, color } = LABEL_STYLES[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: fontSize * getFontScale(), fontFamily, color: palette[color] as HexColor }}
    />
  );
}

interface ConditionBadgeProps {
  trip: WidgetTrip;
  diameter: number;
  palette: Palette;
}

export function ConditionBadge({ trip, diameter, palette }: ConditionBadgeProps): JSX.Element {
  return (
    <FlexWidget
      style={{
        width: diameter,
        height: diameter,
        padding: diameter / 5,
        borderRadius: diameter / 2,
        backgroundColor: palette.conditions[trip.condition] as HexColor,
      }}
    >
      <SvgWidget
        svg={buildConditionSvg(trip, palette.onConditions[trip.condition])}
        style={{ width: 'match_parent', height: 'match_parent' }}
      />
    </FlexWidget>
  );
}

export function HazardBadge({ text, palette, maxLines }: Omit<LabelProps, 'variant'>): JSX.Element {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 7,
        paddingVertical: 3,
        borderRadius: 8,
        backgroundColor: palette.warningFill as HexColor,
      }}
    >
      <SvgWidget
        svg={buildHazardSvg(palette.warning)}
        style={{ width: 13, height: 13, marginRight: 4 }}
      />
      <Label text={text} variant="hazard" palette={palette} maxLines={maxLines} />
    </FlexWidget>
  );
}
