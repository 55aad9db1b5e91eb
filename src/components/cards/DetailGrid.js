import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, useIsLargeText} from '../../theme';
import {Text} from '../basics/Text';

/** Labelled values in two columns. Falsy entries of `items` are skipped. */
export function DetailGrid({items, style}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.grid, style]}>
      {items.filter(Boolean).map(({label, value, fullWidth}) => (
        <View
          key={label}
          style={[styles.cell, (fullWidth || isLargeText) && styles.fullWidth]}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          {isValidElement(value) ? (
            value
          ) : (
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  cell: {width: '50%', paddingRight: spacing.sm, alignItems: 'flex-start'},
  fullWidth: {width: '100%', paddingRight: 0},
  value: {fontSize: 14, maxWidth: '100%'},
});
