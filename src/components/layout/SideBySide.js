import {StyleSheet} from 'react-native';

import {spacing, useIsWide} from '../../theme';
import {Column} from './Flex';

/** Two equal columns in a wide window; in a narrow one, `end` goes below `start`. */
export function SideBySide({start, end, style}) {
  const isWide = useIsWide();
  return (
    <Column style={[isWide && styles.row, style]}>
      <Column style={isWide && styles.column}>{start}</Column>
      {end ? <Column style={isWide && styles.column}>{end}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xl},
  column: {flex: 1},
});
