import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Icon, Row, Text} from '../../../components';
import {selectOrganisation} from '../../../store/deviceSlice';
import {selectIsOnline} from '../../../store/syncSlice';
import {createThemedStyles, radius, spacing} from '../../../theme';

function getIdentifyHint({isOnline, faceMatchingEnabled}, t) {
  if (!faceMatchingEnabled) {
    return {icon: 'card-account-details-outline', text: t('identify.bySearch')};
  }
  return isOnline
    ? {icon: 'face-recognition', text: t('identify.byFace')}
    : {icon: 'card-account-details-outline', text: t('identify.offline')};
}

export function IdentifyCard() {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const {faceMatchingEnabled} = useSelector(selectOrganisation);
  const hint = getIdentifyHint({isOnline, faceMatchingEnabled}, t);
  return (
    <View style={styles.card}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      <Row>
        <Icon name={hint.icon} size={46} color="onFill" />
        <View style={styles.texts}>
          <Text variant="heading" color="onFill">
            {t('identify.title')}
          </Text>
          <Text color="onFill">{hint.text}</Text>
        </View>
      </Row>
      <Button
        variant="inverse"
        label={t('identify.action')}
        onPress={() => navigation.navigate('FaceCapture')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: spacing.lg,
    padding: 20,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  texts: {flex: 1},
  ring: {
    position: 'absolute',
    borderRadius: '50%',
    backgroundColor: colors.fillHighlight,
  },
  outerRing: {width: 190, height: 190, top: -70, right: -60},
  innerRing: {width: 120, height: 120, top: -35, right: -25},
}));
