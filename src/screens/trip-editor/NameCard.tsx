import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { useStores } from '../../stores/hooks';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export function NameCard({
  error,
  autoFocus,
}: {
  error: string | null;
  autoFocus: boolean;
}): ReactElement {
  const { draft, updateDraft } = useStore(useStores().draft);
  const { accent, danger } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card
      style={[
        styles.card,
        isFocused && { borderColor: accent },
        error !== null && { borderColor: danger },
      ]}
    >
      <Caption>Trip name</Caption>
      <TextField
        aria-label="Trip name"
        placeholder="Weekend away"
        autoFocus={autoFocus}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        value={draft.name}
        style={[styles.input, draft.name === '' && styles.placeholder]}
        onChangeText={(name) => updateDraft((current) => ({ ...current, name }))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <FieldError style={styles.error}>{error}</FieldError>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 0,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  input: { marginTop: -6, fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_STYLES.title.fontSize },
  placeholder: { fontFamily: FONT_FAMILIES.regular },
  error: { marginBottom: 10 },
});
