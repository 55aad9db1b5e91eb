import {View} from 'react-native';

import {createThemedStyles} from '../../theme';
import {ListRow} from '../lists/ListRow';

/** A row that toggles as a whole, so the target is the row and not the small switch. */
export function SwitchRow({label, description, value, onChange, ...rowProps}) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 52,
    height: 32,
    padding: 4,
    borderRadius: 16,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.fill, alignItems: 'flex-end'},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.onSurfaceVariant,
  },
  thumbOn: {backgroundColor: colors.onFill},
}));
