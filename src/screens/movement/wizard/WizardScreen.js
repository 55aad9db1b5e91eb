import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Column, Row, Screen, Text} from '../../../components';
import {useIsShortLandscape} from '../../../components/layout/useIsShortLandscape';
import {spacing, useIsWide} from '../../../theme';
import {StepIndicator} from './StepIndicator';

function ProblemText({problem, style}) {
  const {t} = useTranslation('movement');
  const text = t(`problems.${problem.code}`, problem);
  return (
    <Text
      variant="caption"
      color="secondary"
      align="center"
      accessibilityLiveRegion="polite"
      style={style}>
      {problem.itemName ? `${problem.itemName}: ${text}` : text}
    </Text>
  );
}

/**
 * The frame of a step: title, progress and the pinned buttons. By default the
 * buttons are Back and Next, and the step's problem disables Next.
 * Other props go to `Screen`.
 */
export function WizardScreen({
  wizard,
  problem = wizard.problem,
  primaryAction,
  secondaryAction,
  header,
  ...screenProps
}) {
  const {t} = useTranslation('movement');
  const {draft, equipment} = wizard;
  const isShort = useIsShortLandscape();
  const isWide = useIsWide() || isShort;

  const steps = (
    <StepIndicator
      currentStep={draft.step}
      onSelect={wizard.goToStep}
      style={isShort ? styles.stepsBesideTitle : styles.steps}
    />
  );
  const footer = (
    <Column gap="sm" style={isWide && styles.wideFooter}>
      {problem && (
        <ProblemText problem={problem} style={isWide && styles.wideProblem} />
      )}
      <Row gap="sm" align="stretch" style={isWide && styles.wideButtons}>
        {draft.step !== 'items' && (
          <Button
            variant="secondary"
            label={t('common:back')}
            onPress={wizard.goBack}
            style={styles.secondaryButton}
            {...secondaryAction}
          />
        )}
        <Button
          label={t('common:next')}
          disabled={Boolean(problem)}
          onPress={wizard.goNext}
          style={styles.primaryButton}
          {...primaryAction}
        />
      </Row>
    </Column>
  );

  return (
    <Screen
      {...screenProps}
      title={t(`titles.${draft.type}`, {name: equipment.employee.name})}
      leading="close"
      onBack={wizard.requestClose}
      width={isWide ? 'wide' : 'column'}
      headerAction={isShort && steps}
      header={
        <>
          {!isShort && steps}
          {wizard.saveError && (
            <Banner
              tone="error"
              icon="harddisk-remove"
              message={t('draftNotStored')}
            />
          )}
          {header}
        </>
      }
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  // The touch targets overhang the gaps above and below the steps.
  steps: {marginVertical: -spacing.md},
  stepsBesideTitle: {width: 360, flexShrink: 1},
  wideFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xl,
  },
  wideProblem: {flex: 1, textAlign: 'right'},
  wideButtons: {width: '50%', paddingLeft: spacing.md},
  primaryButton: {flex: 1},
  secondaryButton: {minWidth: '25%'},
});
