import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getDueStatus, getElapsedShare} from '../../domain/dueStatus';
import {joinParts, useCalendar, useFormat} from '../../formatting';
import {spacing} from '../../theme';
import {CategoryIcon} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {ProgressBar} from '../feedback/ProgressBar';
import {StatusPill} from '../feedback/StatusPill';
import {Row} from '../layout/Flex';
import {SelectionMark} from '../lists/ListRow';
import {Card} from './Card';

const STATUS_APPEARANCES = {
  overdue: {tone: 'error', icon: 'alert-outline'},
  dueSoon: {tone: 'warning', icon: 'clock-outline'},
  current: {tone: 'success'},
  lapsed: {tone: 'neutral'},
};

/**
 * An item that an employee holds, with how much of its lifespan has elapsed.
 * With `onPress` it is a checkbox, or a radio button if `role` says so.
 * `status` overrides the one derived from the due date. `children` go below.
 */
export function AssignmentCard({
  assignment,
  item,
  status,
  role = 'checkbox',
  selected = false,
  onPress,
  style,
  children,
}) {
  const {t} = useTranslation('movement');
  const format = useFormat();
  const calendar = useCalendar();
  const dueStatus = status ?? getDueStatus(assignment.dueAt, calendar);
  const appearance = STATUS_APPEARANCES[dueStatus];
  const details = joinParts(
    format.formatSize(assignment.size),
    t('assignment.issued', {date: format.formatDate(assignment.issuedAt)}),
  );

  const summary = (
    <View style={styles.summary}>
      <Row>
        <CategoryIcon category={item.category} />
        <View style={styles.description}>
          <Text variant="label">
            {assignment.qty > 1
              ? `${item.name} × ${assignment.qty}`
              : item.name}
          </Text>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        </View>
        {onPress && <SelectionMark checked={selected} role={role} />}
      </Row>
      <Row wrap>
        <View aria-hidden style={styles.lifespan}>
          <ProgressBar
            progress={getElapsedShare(assignment, calendar)}
            tone={appearance.tone}
          />
        </View>
        <StatusPill
          {...appearance}
          label={t(`assignment.status.${dueStatus}`, {
            date: format.formatDate(assignment.dueAt),
          })}
        />
      </Row>
    </View>
  );

  return (
    <Card selected={selected} style={style}>
      {onPress ? (
        <Touchable role={role} aria-checked={selected} onPress={onPress}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  description: {flex: 1},
  lifespan: {flexGrow: 1, flexBasis: 48},
});
