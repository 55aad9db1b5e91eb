import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Row, Text} from '../../../components';
import {getFirstName, useFormat} from '../../../formatting';
import {selectPoint} from '../../../store/deviceSlice';
import {selectOperator} from '../../../store/sessionSlice';
import {spacing, useIsLargeText} from '../../../theme';
import {SyncPill} from './SyncStatus';

/** `time` is 'HH:mm'. */
function getDayPeriod(time) {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const {t} = useTranslation('home');
  const format = useFormat();
  const operator = useSelector(selectOperator);
  const point = useSelector(selectPoint);
  const isLargeText = useIsLargeText();
  const dayPeriod = getDayPeriod(format.formatTime(Date.now()));
  return (
    <Row style={styles.header}>
      <View style={styles.names}>
        <Text color="secondary">
          {t(`greeting.${dayPeriod}`, {name: getFirstName(operator.name)})}
        </Text>
        <Text role="heading" variant="title">
          {point.name}
        </Text>
        {isLargeText && <SyncPill />}
      </View>
      {!isLargeText && <SyncPill style={styles.pill} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: spacing.xs},
  names: {flex: 1},
  pill: {maxWidth: '42%'},
});
