import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {createThemedStyles, fontFamilies, spacing, useIsWide} from '../theme';

// In the order of the tabs.
export const TAB_ICONS = {
  Home: 'home-outline',
  History: 'history',
  Stock: 'package-variant-closed',
  Admin: 'view-grid-outline',
  Settings: 'cog-outline',
};

const RAIL_WIDTH = 96;
// Five labels share the width of a phone.
const MAX_LABEL_FONT_SCALE = 1.15;

/** Bottom tabs on a narrow window, and a rail on a wide one. */
export function TabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();

  function handlePress(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  const barStyle = isWide
    ? [
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.xl,
        },
      ]
    : [
        styles.bar,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ];

  return (
    <View role="tablist" style={barStyle}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        const label = t(`tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => handlePress(route, isSelected)}
            style={[styles.tab, isWide ? styles.railTab : styles.barTab]}>
            <Icon name={TAB_ICONS[route.name]} size={26} color={color} />
            <Text
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={isSelected && styles.selectedLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  rail: {
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {alignItems: 'center', justifyContent: 'center'},
  barTab: {flex: 1, minHeight: 62, paddingTop: spacing.xs},
  railTab: {minHeight: 68},
  selectedLabel: {fontFamily: fontFamilies.headingSemiBold},
}));
