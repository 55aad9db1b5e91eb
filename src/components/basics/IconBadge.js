import {StyleSheet, View} from 'react-native';

import {radius, useAppTheme} from '../../theme';
import {Icon} from './Icon';

export const CATEGORY_ICONS = {
  head: 'hard-hat',
  eyes: 'safety-goggles',
  ears: 'headphones',
  breathing: 'face-mask',
  hands: 'hand-back-right',
  body: 'tshirt-crew',
  feet: 'shoe-sneaker',
  fall: 'carabiner',
  other: 'shield-outline',
};

export const MOVEMENT_TYPE_BADGES = {
  issue: {icon: 'tray-arrow-up', tone: 'primary'},
  return: {icon: 'tray-arrow-down', tone: 'success'},
  exchange: {icon: 'swap-horizontal', tone: 'exchange'},
};

/** An icon on a tinted background, or on a solid one when `accent` names a theme accent. */
export function IconBadge({
  icon,
  tone = 'primary',
  accent,
  size = 44,
  shape = 'circle',
  style,
}) {
  const theme = useAppTheme();
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : radius.control,
    backgroundColor: accent
      ? theme.accents[accent]
      : theme.tones[tone].background,
  };
  return (
    <View style={[styles.badge, shapeStyle, style]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={accent ? 'onAccent' : tone}
      />
    </View>
  );
}

export function CategoryIcon({category, size = 48, ...badgeProps}) {
  return (
    <IconBadge
      icon={CATEGORY_ICONS[category] ?? CATEGORY_ICONS.other}
      shape="square"
      size={size}
      {...badgeProps}
    />
  );
}

export function MovementTypeIcon({type, ...badgeProps}) {
  return <IconBadge {...MOVEMENT_TYPE_BADGES[type]} {...badgeProps} />;
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
