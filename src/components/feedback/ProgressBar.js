import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../theme';

/** Shows `progress` from 0 to 1. Without a `label` it is hidden from screen readers. */
export function ProgressBar({progress, tone = 'primary', label, style}) {
  const {colors, tones} = useAppTheme();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: colors.outline}, style]}>
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: tones[tone].bar},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: 3}});
