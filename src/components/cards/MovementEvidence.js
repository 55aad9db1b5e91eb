import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {isConnectionError} from '../../api/ApiError';
import {createThemedStyles, radius, spacing} from '../../theme';
import {BottomSheet, Button, Card, Column, Icon, Row, Skeleton, Text} from '..';

const SIGNATURE_HEIGHT = 140;
const THUMBNAIL_SIZE = 96;

/**
 * The declaration, signature and photos of a movement.
 *
 * `useMediaUri(movementId, mediaId)` returns a query of an image URI, so the
 * same card shows files on this device and files on the server.
 */
export function MovementEvidence({movement, useMediaUri}) {
  const {t} = useTranslation('adminMovements');
  const {id, declaration, signatureId, photos} = movement;
  return (
    <>
      {signatureId && (
        <Card title={t('evidence.signature')}>
          <Column>
            {declaration ? (
              <Text variant="caption" color="secondary">
                {declaration}
              </Text>
            ) : null}
            <Signature
              movementId={id}
              mediaId={signatureId}
              useMediaUri={useMediaUri}
            />
          </Column>
        </Card>
      )}
      {photos.length > 0 && (
        <Card title={t('evidence.photos')}>
          <Row wrap>
            {photos.map((photo, index) => (
              <Photo
                key={photo.id}
                movementId={id}
                mediaId={photo.id}
                label={t('evidence.photoNumber', {number: index + 1})}
                useMediaUri={useMediaUri}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

function Signature({movementId, mediaId, useMediaUri}) {
  const {t} = useTranslation('adminMovements');
  const styles = useStyles();
  const query = useMediaUri(movementId, mediaId);
  if (query.isPending) {
    return <Skeleton height={SIGNATURE_HEIGHT} />;
  }
  if (!query.data) {
    return <UnavailableMedia query={query} label={t('evidence.signature')} />;
  }
  return (
    <View style={styles.paper}>
      <Image
        accessible
        role="img"
        aria-label={t('evidence.signature')}
        source={{uri: query.data}}
        resizeMode="contain"
        style={styles.signature}
      />
    </View>
  );
}

function Photo({movementId, mediaId, label, useMediaUri}) {
  const styles = useStyles();
  const query = useMediaUri(movementId, mediaId);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (query.isPending) {
    return <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />;
  }
  if (!query.data) {
    return <UnavailableMedia query={query} label={label} />;
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsEnlarged(true)}
        style={({pressed}) => pressed && styles.pressed}>
        <Image source={{uri: query.data}} style={styles.thumbnail} />
      </Pressable>
      <BottomSheet
        visible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        title={label}>
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{uri: query.data}}
          resizeMode="contain"
          style={styles.enlargedPhoto}
        />
      </BottomSheet>
    </>
  );
}

function UnavailableMedia({query, label}) {
  const {t} = useTranslation('adminMovements');
  const styles = useStyles();
  const isAbsent = query.error?.status === 404;
  let message = t('evidence.loadFailed', {label});
  if (isAbsent) {
    message = t('evidence.notReceived', {label});
  } else if (isConnectionError(query.error)) {
    message = t('evidence.needsConnection', {label});
  }
  return (
    <Row style={styles.unavailable}>
      <Icon name="image-off-outline" color="secondary" />
      <Text variant="caption" color="secondary" style={styles.message}>
        {message}
      </Text>
      {!isAbsent && (
        <Button
          compact
          variant="text"
          label={t('common:retry')}
          onPress={() => query.refetch()}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  paper: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: radius.control,
    backgroundColor: theme.colors.paper,
  },
  signature: {width: '100%', height: SIGNATURE_HEIGHT},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.control,
  },
  pressed: {opacity: 0.7},
  enlargedPhoto: {width: '100%', aspectRatio: 1},
  unavailable: {
    width: '100%',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: theme.colors.background,
  },
  message: {flex: 1},
}));
