import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, spacing, useIsLargeText} from '../../theme';
import {Text} from '../basics/Text';
import {Banner} from '../feedback/Banner';
import {StateView} from '../feedback/StateView';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {useIsShortLandscape} from '../layout/useIsShortLandscape';
import {useCameraPermission} from './useCameraPermission';
import {ViewfinderGuide} from './ViewfinderGuide';

/**
 * The full-screen layout of every camera, with its denied and failed states.
 * `renderCamera({style, onError})` is called only once the permission is granted.
 * A `notice` takes the place of `hintDetail`, which leaves the viewfinder its space.
 * `fallbackAction` ({label, onPress}) is the way on without a camera.
 */
export function CameraFrame({
  title,
  headerNote,
  guideShape,
  guideTone,
  hint,
  hintDetail,
  notice,
  purpose,
  fallbackAction,
  isActive = true,
  onClose,
  renderCamera,
  children,
}) {
  const {t} = useTranslation('identification');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasSidePanel = useIsShortLandscape();
  const {permission, openSettings} = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === 'denied' || hasFailed) {
    const state = hasFailed
      ? {
          title: t('camera.failedTitle'),
          message: t('camera.failedMessage'),
          action: {
            label: t('common:retry'),
            onPress: () => setHasFailed(false),
          },
        }
      : {
          title: t('camera.deniedTitle'),
          message: purpose ?? t('camera.photoPurpose'),
          action: {label: t('camera.openSettings'), onPress: openSettings},
        };
    return (
      <Screen
        title={title}
        leading="close"
        onBack={onClose}
        width="narrow"
        centered>
        <StateView
          icon="camera-off-outline"
          tone="warning"
          secondaryAction={fallbackAction}
          {...state}
        />
      </Screen>
    );
  }

  const note = headerNote && (
    <Text variant="small" color="onCamera" align="center">
      {headerNote}
    </Text>
  );
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <View style={styles.frame}>
      {isActive && <StatusBar barStyle="light-content" />}
      {permission === 'granted' &&
        renderCamera({
          style: [styles.camera, hasSidePanel && styles.cameraBesidePanel],
          onError: () => setHasFailed(true),
        })}
      <View style={[styles.scrim, sideInsets, {paddingTop: insets.top}]}>
        <ScreenHeader
          title={title}
          leading="close"
          onBack={onClose}
          color="onCamera"
          style={styles.header}
          action={!isLargeText && note}
        />
      </View>
      <View style={[styles.body, hasSidePanel && styles.bodyWithSidePanel]}>
        <ViewfinderGuide shape={guideShape} tone={guideTone} />
        <ScrollView
          style={[styles.scrim, hasSidePanel ? styles.sidePanel : styles.panel]}
          contentContainerStyle={[
            hasSidePanel && styles.centredContent,
            sideInsets,
            {paddingBottom: insets.bottom},
          ]}>
          <View style={styles.controls}>
            <View aria-live="polite" style={styles.hint}>
              {isLargeText && note}
              <Text variant="heading" color="onCamera" align="center">
                {hint}
              </Text>
              {hintDetail && !notice ? (
                <Text color="onCamera" align="center">
                  {hintDetail}
                </Text>
              ) : null}
            </View>
            {notice ? (
              <Banner
                role="alert"
                aria-live="assertive"
                icon="alert-outline"
                message={notice}
              />
            ) : null}
            {children}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: {flex: 1, backgroundColor: theme.colors.camera},
  camera: {position: 'absolute', width: '100%', height: '100%'},
  cameraBesidePanel: {width: '50%'},
  scrim: {backgroundColor: theme.colors.cameraScrim},
  header: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
  body: {flex: 1},
  bodyWithSidePanel: {flexDirection: 'row'},
  panel: {flexGrow: 0},
  sidePanel: {flex: 1},
  centredContent: {flexGrow: 1, justifyContent: 'center'},
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.md,
    padding: spacing.lg,
  },
  hint: {gap: spacing.xs, marginBottom: spacing.sm},
}));
