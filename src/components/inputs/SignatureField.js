import {useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {usePlatform} from '../../context/ServicesContext';
import {createThemedStyles, radius, spacing, useAppTheme} from '../../theme';
import {Text} from '../basics/Text';
import {StatusPill} from '../feedback/StatusPill';

/**
 * A signature pad that fills its parent, which must not scroll.
 * `ref` has `clear()` and `read()`, which resolves to `{pointCount, base64}`.
 * `acceptedUri` shows an earlier signature in place of the pad.
 */
export function SignatureField({
  ref,
  caption,
  error,
  acceptedUri,
  onBegin,
  style,
}) {
  const {t} = useTranslation('movement');
  const {signaturePad} = usePlatform();
  const styles = useStyles();
  const theme = useAppTheme();
  const padRef = useRef(null);
  const [isEmpty, setIsEmpty] = useState(true);

  useImperativeHandle(ref, () => ({
    clear: () => padRef.current?.clear(),
    read: () => padRef.current.read(),
  }));

  function handleBegin() {
    setIsEmpty(false);
    onBegin?.();
  }

  return (
    <View
      role="group"
      aria-label={t('signature.padLabel')}
      style={[styles.field, error && styles.invalidField, style]}>
      {acceptedUri ? (
        <Image
          aria-label={t('signature.imageLabel')}
          source={{uri: acceptedUri}}
          resizeMode="contain"
          style={styles.pad}
        />
      ) : (
        <signaturePad.View
          ref={padRef}
          penColor={theme.colors.ink}
          style={styles.pad}
          onBegin={handleBegin}
          onChange={pointCount => setIsEmpty(pointCount === 0)}
        />
      )}
      {/* Messages overlay the pad, because resizing it would erase the strokes. */}
      <View style={styles.overlay}>
        {error ? (
          <View role="alert">
            <StatusPill
              tone="error"
              icon="alert-circle-outline"
              label={error}
            />
          </View>
        ) : null}
      </View>
      <View style={styles.baseline}>
        {isEmpty && !acceptedUri && (
          <Text variant="caption" style={styles.prompt}>
            {t('signature.prompt')}
          </Text>
        )}
        <Text
          variant="caption"
          align="center"
          numberOfLines={1}
          style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.paper,
  },
  invalidField: {borderColor: theme.tones.error.foreground},
  pad: {flex: 1},
  overlay: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  baseline: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.ink,
    pointerEvents: 'none',
  },
  prompt: {
    position: 'absolute',
    bottom: '100%',
    paddingBottom: spacing.sm,
    color: theme.colors.ink,
  },
  caption: {color: theme.colors.ink},
}));
