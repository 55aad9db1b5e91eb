import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, useAppTheme, useIsLargeText} from '../../theme';

export function Column({gap = 'md', align, style, ...viewProps}) {
  return (
    <View
      style={[{gap: spacing[gap], alignItems: align}, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        {gap: spacing[gap], alignItems: align, justifyContent: justify},
        style,
      ]}
      {...viewProps}
    />
  );
}

/**
 * Lays children out in equal cells. Large text halves the column count.
 * With `fillsLastRow`, the cells of an incomplete row share its whole width.
 */
export function Grid({
  columns = 2,
  gap = 'md',
  fillsLastRow = false,
  children,
  style,
}) {
  const columnCount = useIsLargeText() ? Math.ceil(columns / 2) : columns;
  const cells = Children.toArray(children);
  const rows = Array.from(
    {length: Math.ceil(cells.length / columnCount)},
    (_, rowIndex) => {
      const row = cells.slice(
        rowIndex * columnCount,
        (rowIndex + 1) * columnCount,
      );
      return fillsLastRow
        ? row
        : Array.from({length: columnCount}, (__, index) => row[index]);
    },
  );
  return (
    <Column gap={gap} style={style}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {row.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cell}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function Divider({style}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.divider, {backgroundColor: colors.outline}, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  cell: {flex: 1},
  divider: {height: 1},
});
