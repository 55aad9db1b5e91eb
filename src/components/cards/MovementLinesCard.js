import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinParts, useFormat} from '../../formatting';
import {spacing} from '../../theme';
import {CategoryIcon} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {StatusPill} from '../feedback/StatusPill';
import {Divider, Row} from '../layout/Flex';
import {Card} from './Card';

const CONDITION_TONES = {good: 'success', damaged: 'error', lost: 'warning'};
// Dense lines share the screen with the declaration, which has to stay in view.
const MAX_DENSE_FONT_SCALE = 1.4;

/** What happens to the line's item, where the movement's type does not say it. */
function describeOutcome(line, isExchange, t) {
  if (line.condition) {
    return {
      label: t(`condition.${line.condition}`),
      tone: CONDITION_TONES[line.condition],
    };
  }
  if (line.reason) {
    const reason = t(`reason.${line.reason}`);
    return {label: t('lines.replaced', {reason}), tone: 'exchange'};
  }
  return isExchange ? {label: t('lines.replacement'), tone: 'primary'} : null;
}

function LineRow({line, outcome}) {
  const {t} = useTranslation('movement');
  const format = useFormat();
  const details = joinParts(
    format.formatSize(line.size),
    line.dueAt && t('lines.due', {date: format.formatDate(line.dueAt)}),
    line.certificateNumber &&
      t('lines.certificate', {number: line.certificateNumber}),
  );

  return (
    <Row>
      <CategoryIcon category={line.category} />
      <View style={styles.description}>
        <Text variant="label">{line.itemName}</Text>
        <Text variant="caption" color="secondary">
          {details}
        </Text>
        {outcome && <StatusPill {...outcome} style={styles.outcome} />}
      </View>
      <Text variant="label">× {line.qty}</Text>
    </Row>
  );
}

function DenseLineRow({line, outcome}) {
  const format = useFormat();
  return (
    <Row gap="sm">
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.description}>
        {line.itemName}
        <Text
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {'  '}
          {joinParts(format.formatSize(line.size), outcome?.label)}
        </Text>
      </Text>
      <Text variant="label" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
        × {line.qty}
      </Text>
    </Row>
  );
}

/**
 * A movement's lines, with `children` as a footer. `isDense` gives each line one
 * row of text, for a long kit in little space.
 * @param {{lines: {id, itemName, category, size, qty, direction, condition?, reason?, dueAt?, certificateNumber?}[]}} props
 */
export function MovementLinesCard({lines, isDense = false, style, children}) {
  const {t} = useTranslation('movement');
  const isExchange = lines.some(line => line.reason);
  const LineComponent = isDense ? DenseLineRow : LineRow;

  return (
    <Card style={style}>
      <View style={isDense ? styles.denseLines : styles.lines}>
        {lines.map((line, index) => (
          <Fragment key={line.id}>
            {index > 0 && !isDense && <Divider />}
            <LineComponent
              line={line}
              outcome={describeOutcome(line, isExchange, t)}
            />
          </Fragment>
        ))}
      </View>
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: {gap: spacing.sm},
  denseLines: {gap: 2},
  description: {flex: 1},
  outcome: {marginTop: spacing.xs},
});
