import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';

import {
  contentWidths,
  createThemedStyles,
  spacing,
  useIsWide,
} from '../../theme';
import {ToastOutlet} from '../feedback/Toast';
import {PaneContext} from './PaneContext';
import {ScreenHeader} from './ScreenHeader';
import {useIsShortLandscape} from './useIsShortLandscape';
import {useRefreshControl} from './useRefreshControl';
import {useScreenInsets} from './useScreenInsets';

/**
 * The scaffold of a screen: safe areas, keyboard avoidance, header, body and pinned action bar.
 * The content is a centred column that is at most `contentWidths[width]` wide.
 */
export function Screen({
  title,
  leading,
  onBack,
  headerAction,
  header,
  footer,
  scroll = true,
  width = 'column',
  background = 'canvas',
  centered = false,
  onRefresh,
  children,
  style,
}) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isWide = useIsWide();
  const isShort = useIsShortLandscape();
  const {isBesideDetail} = useContext(PaneContext);
  const refreshControl = useRefreshControl(onRefresh);

  const columnStyle = [
    styles.column,
    isWide && styles.wideGutter,
    {maxWidth: contentWidths[width]},
  ];
  const bodyStyle = [
    columnStyle,
    styles.body,
    centered && styles.centered,
    style,
  ];
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  const topPadding =
    insets.top + (isWide && !isShort ? spacing.xl : spacing.sm);
  const bodyBottomInset = footer ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, styles[background]]}>
      <View style={[styles.fill, sideInsets, {paddingTop: topPadding}]}>
        <View
          style={[
            columnStyle,
            styles.header,
            width === 'narrow' && styles.fullWidth,
          ]}>
          <ScreenHeader
            title={title}
            leading={leading}
            onBack={onBack}
            action={headerAction}
          />
          {header}
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              bodyStyle,
              {paddingBottom: bodyBottomInset + spacing.lg},
            ]}>
            {children}
          </ScrollView>
        ) : (
          <View
            style={[bodyStyle, styles.fill, {paddingBottom: bodyBottomInset}]}>
            {children}
          </View>
        )}
        {!isBesideDetail && (
          <ToastOutlet
            style={[columnStyle, {paddingBottom: bodyBottomInset}]}
          />
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            sideInsets,
            {paddingBottom: Math.max(insets.bottom, spacing.lg)},
          ]}>
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  canvas: {backgroundColor: colors.background},
  surface: {backgroundColor: colors.surface},
  column: {width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg},
  fullWidth: {maxWidth: '100%'},
  wideGutter: {paddingHorizontal: spacing.xl},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  body: {flexGrow: 1, gap: spacing.md},
  centered: {justifyContent: 'center'},
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  footerContent: {gap: spacing.sm},
}));
