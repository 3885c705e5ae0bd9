import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CircleXIcon, SearchIcon } from '../../components/icons';
import { CONTENT_WIDTH_STYLE } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MAX_QUERY_LENGTH } from '../../stores/searchStore';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactElement {
  return (
    <View style={[CONTENT_WIDTH_STYLE, styles.container]}>
      <Card style={[styles.field, { borderColor: useTheme().accent }]}>
        <Icon icon={SearchIcon} />
        <TextField
          role="searchbox"
          aria-label="Search for a place"
          placeholder="Town, street or sight"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          style={styles.input}
          onChangeText={onChange}
        />
        {query !== '' && (
          <Touchable
            aria-label="Clear search"
            style={styles.clearButton}
            onPress={() => onChange('')}
          >
            <Icon icon={CircleXIcon} size={18} />
          </Touchable>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 2,
    paddingRight: SPACING.xs,
    borderWidth: 2,
  },
  input: { flex: 1, fontSize: 17 },
  clearButton: { alignItems: 'center' },
});
