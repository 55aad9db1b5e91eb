import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '../../../components';
import {WIZARD_STEPS} from '../../../domain/movementDraft';
import {createThemedStyles, MIN_TARGET_SIZE, spacing} from '../../../theme';

// The four labels share one row.
const MAX_LABEL_SCALE = 1.2;

/** The wizard's progress. Pressing a completed step goes back to it. */
export function StepIndicator({currentStep, onSelect, style}) {
  const {t} = useTranslation('movement');
  const styles = useStyles();
  const currentIndex = WIZARD_STEPS.indexOf(currentStep);

  return (
    <View role="tablist" style={[styles.steps, style]}>
      {WIZARD_STEPS.map((step, index) => {
        const isReached = index <= currentIndex;
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={index === currentIndex}
            disabled={!isReached}
            onPress={() => onSelect(step)}
            style={styles.step}>
            <View style={[styles.bar, isReached && styles.reachedBar]} />
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              color={isReached ? 'primary' : 'secondary'}>
              {t(`steps.${step}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  steps: {flexDirection: 'row', gap: 6},
  step: {flex: 1, gap: 6, minHeight: MIN_TARGET_SIZE, paddingTop: spacing.sm},
  bar: {height: 4, borderRadius: 2, backgroundColor: theme.colors.track},
  reachedBar: {backgroundColor: theme.tones.primary.foreground},
}));
