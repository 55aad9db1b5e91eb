import {View} from 'react-native';
import {createThemedStyles} from '../../theme';
import {Icon} from './Icon';

export function AppMark() {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name="hard-hat" size={44} color="onFill" />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  mark: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.fill,
  },
}));
