import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {
  BottomSheet,
  Button,
  Icon,
  IconButton,
  Text,
  Touchable,
} from '../../../components';
import {useLocalFileUri} from '../../../queries/media';
import {createThemedStyles, radius, spacing} from '../../../theme';

/** A draft's photo, which opens larger when pressed. `onRemove` is optional. */
export function PhotoTile({photo, number, onRemove}) {
  const {t} = useTranslation('movement');
  const styles = useStyles();
  const {data: uri} = useLocalFileUri(photo.path);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const label = t('photos.numbered', {number});
  const closePreview = () => setIsPreviewing(false);

  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={() => setIsPreviewing(true)}
        style={styles.tile}>
        {uri && <Image aria-hidden source={{uri}} style={styles.image} />}
      </Touchable>
      {onRemove && (
        <IconButton
          variant="onCamera"
          icon="close"
          label={t('photos.remove', {number})}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
      <BottomSheet
        visible={isPreviewing}
        title={label}
        onClose={closePreview}
        footer={
          <Button
            variant="secondary"
            label={t('common:done')}
            onPress={closePreview}
          />
        }>
        <Image
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={styles.tile}
        />
      </BottomSheet>
    </View>
  );
}

export function AddPhotoTile({onPress}) {
  const {t} = useTranslation('movement');
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.addTile]}>
      <Icon name="camera-plus-outline" size={40} color="primary" />
      <Text variant="label" color="primary" align="center">
        {t('photos.add')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: theme.colors.track,
  },
  image: {flex: 1},
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.tones.primary.foreground,
    backgroundColor: theme.tones.primary.background,
  },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    backgroundColor: theme.colors.cameraScrim,
  },
}));
