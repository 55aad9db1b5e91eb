import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Flex';

/** `label` names what is counted, for screen readers. */
export function QuantityStepper({
  value,
  onChange,
  min = 1,
  max = Infinity,
  label,
  style,
}) {
  const {t} = useTranslation();
  return (
    <Row gap="xs" style={style}>
      <IconButton
        icon="minus"
        iconSize={20}
        variant="outlined"
        label={t('stepper.decrease', {label})}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="heading"
        align="center"
        accessibilityLiveRegion="polite"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        iconSize={20}
        variant="outlined"
        label={t('stepper.increase', {label})}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({value: {minWidth: 32}});
