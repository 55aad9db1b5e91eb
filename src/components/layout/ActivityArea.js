import {StyleSheet, View} from 'react-native';

/** Reports every touch on its children without taking the touch from them. */
export function ActivityArea({onActivity, children}) {
  function handleTouchStart() {
    onActivity();
    return false;
  }

  return (
    <View
      style={styles.area}
      onStartShouldSetResponderCapture={handleTouchStart}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
