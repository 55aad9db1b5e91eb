import {Pressable, StyleSheet, View} from 'react-native';

/** A Pressable with the app's pressed state, or a plain View when `onPress` is absent. */
export function Touchable({onPress, role, disabled, style, ...viewProps}) {
  if (!onPress) {
    return <View role={role} style={style} {...viewProps} />;
  }
  return (
    <Pressable
      role={role ?? 'button'}
      onPress={onPress}
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
