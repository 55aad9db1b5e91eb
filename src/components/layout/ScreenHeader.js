import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MIN_TARGET_SIZE, spacing} from '../../theme';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {Row} from './Flex';
import {PaneContext} from './PaneContext';

// The title shares its line with the actions, and does not scroll away.
const MAX_TITLE_FONT_SCALE = 1.4;

/** Returns the function that leaves the current screen, or null if it has nothing behind it. */
function useGoBack() {
  // The contexts are read directly because start-up screens render outside a navigator.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const pane = useContext(PaneContext);
  if (pane.isDetail) {
    return pane.goBack;
  }
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0].key !== route.key;
  return isPushed ? navigation.goBack : null;
}

export function ScreenHeader({
  title,
  leading,
  onBack,
  action,
  color = 'default',
  style,
}) {
  const {t} = useTranslation();
  const defaultGoBack = useGoBack();
  const goBack = onBack ?? defaultGoBack;
  const leadingKind = goBack ? (leading ?? 'back') : 'none';
  if (leadingKind === 'none' && !title && !action) {
    return null;
  }
  const isBack = leadingKind === 'back';
  return (
    <Row gap="xs" style={[styles.header, style]}>
      {leadingKind !== 'none' && (
        <IconButton
          icon={isBack ? 'chevron-left' : 'close'}
          iconSize={28}
          label={isBack ? t('back') : t('close')}
          variant={color === 'onCamera' ? 'onCamera' : 'plain'}
          onPress={() => goBack()}
          style={styles.leading}
        />
      )}
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="heading"
            color={color}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
      {action ? (
        <Row gap="sm" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TARGET_SIZE},
  leading: {marginLeft: -spacing.md},
  title: {flex: 1},
  action: {maxWidth: '60%'},
});
