import {Image, StyleSheet, View} from 'react-native';

import {getInitials} from '../../formatting';
import {useAppTheme} from '../../theme';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

/** A person's photo, else their initials, else (no `name`) an anonymous figure. */
export function Avatar({name, uri, size = 44, style}) {
  const theme = useAppTheme();
  if (!name && !uri) {
    return (
      <IconBadge
        icon="account-outline"
        tone="neutral"
        size={size}
        style={style}
      />
    );
  }
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: theme.tones.exchange.background,
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle, style]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="heading"
          color="exchange"
          maxFontSizeMultiplier={1}
          style={{fontSize: size * 0.35, lineHeight: size * 0.5}}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
