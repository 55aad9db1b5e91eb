import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing, useIsTablet} from '../../theme';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Flex';
import {MODAL_ORIENTATIONS} from '../layout/modalOrientations';
import {GroupedRowContext} from '../lists/ListRow';
import {DialogFrame} from './DialogFrame';
import {SheetFrame} from './SheetFrame';

function OpenSheet({
  onClose,
  title,
  label = title,
  footer,
  scroll = true,
  children,
}) {
  const {t} = useTranslation();
  const Frame = useIsTablet() ? DialogFrame : SheetFrame;
  const modalProps = {
    'aria-label': label,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    supportedOrientations: MODAL_ORIENTATIONS,
  };

  return (
    <Frame isTall={!scroll} modalProps={modalProps} onClose={onClose}>
      <GroupedRowContext.Provider value={false}>
        {Boolean(title) && (
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('close')}
              onPress={() => onClose()}
            />
          </Row>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </GroupedRowContext.Provider>
    </Frame>
  );
}

/**
 * A modal sheet, or on a tablet a centred dialog, whose content is mounted only while `visible`.
 * With `scroll={false}` it is tall and holds a list. `label` names a sheet without a `title` for
 * screen readers.
 */
export function BottomSheet({visible, ...sheetProps}) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs},
  fill: {flex: 1},
  scroller: {flexGrow: 0},
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
