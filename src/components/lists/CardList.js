import {Children} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radius} from '../../theme';
import {CARD_PADDING} from '../cards/Card';
import {Divider} from '../layout/Flex';
import {GroupedRowContext} from './ListRow';

/** One slice of a bordered card, so that the rows of a virtualised list look like one card. */
export function GroupedRow({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      <GroupedRowContext.Provider value>{children}</GroupedRowContext.Provider>
    </View>
  );
}

export function CardList({children, ...viewProps}) {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: {marginHorizontal: CARD_PADDING},
}));
