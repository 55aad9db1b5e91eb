import moment from 'moment-timezone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormat, useToday} from '../../formatting';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {IconButton} from '../buttons/IconButton';

const DAY_FORMAT = 'YYYY-MM-DD';
const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

/** Returns six Monday-first weeks of days, starting with the week of the month's first day. */
function getWeeks(monthDay) {
  const start = moment.utc(monthDay).startOf('month').startOf('isoWeek');
  return Array.from({length: WEEK_COUNT}, (_, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (__, dayIndex) =>
      start
        .clone()
        .add(weekIndex * DAYS_PER_WEEK + dayIndex, 'days')
        .format(DAY_FORMAT),
    ),
  );
}

/** A month grid that marks the days `from` to `to`. Days are 'YYYY-MM-DD'. */
export function Calendar({from, to = from, onSelectDay}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const [monthDay, setMonthDay] = useState(to ?? from ?? today);
  const weeks = getWeeks(monthDay);
  const addMonths = monthCount =>
    setMonthDay(
      moment.utc(monthDay).add(monthCount, 'months').format(DAY_FORMAT),
    );

  function renderDay(day) {
    if (!moment.utc(day).isSame(moment.utc(monthDay), 'month')) {
      return <View key={day} style={styles.day} />;
    }
    const isEndpoint = day === from || day === to;
    return (
      <Touchable
        key={day}
        aria-label={format.formatDate(day)}
        accessibilityHint={isEndpoint ? t('selected') : undefined}
        onPress={() => onSelectDay(day)}
        style={[
          styles.day,
          day === today && styles.today,
          day > from && day < to && styles.inRange,
          isEndpoint && styles.endpoint,
        ]}>
        <Text
          variant="label"
          color={isEndpoint ? 'onFill' : 'default'}
          maxFontSizeMultiplier={1.4}>
          {moment.utc(day).date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-double-left"
          label={t('calendar.previousYear')}
          onPress={() => addMonths(-12)}
        />
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <Text
          variant="label"
          align="center"
          accessibilityLiveRegion="polite"
          style={styles.heading}>
          {format.formatMonth(monthDay)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => addMonths(1)}
        />
        <IconButton
          icon="chevron-double-right"
          label={t('calendar.nextYear')}
          onPress={() => addMonths(12)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map(day => (
          <Text
            key={day}
            variant="small"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.heading}>
            {format.formatWeekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  // Seven 48-point targets need part of the gutter on a 360-point screen.
  calendar: {marginHorizontal: -spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1, textTransform: 'capitalize'},
  day: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.primary},
  inRange: {borderRadius: 0, backgroundColor: tones.primary.background},
  endpoint: {backgroundColor: colors.fill},
}));
