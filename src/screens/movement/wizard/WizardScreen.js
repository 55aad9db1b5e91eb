import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Column, Row, Screen, Text} from '../../../components';
import {StepIndicator} from './StepIndicator';

function ProblemText({problem}) {
  const {t} = useTranslation('movement');
  const text = t(`problems.${problem.code}`, problem);
  return (
    <Text
      variant="caption"
      color="secondary"
      align="center"
      accessibilityLiveRegion="polite">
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

  const footer = (
    <>
      {problem && <ProblemText problem={problem} />}
      <Row gap="sm" align="stretch">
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
    </>
  );

  return (
    <Screen
      {...screenProps}
      title={t(`titles.${draft.type}`, {name: equipment.employee.name})}
      leading="close"
      onBack={wizard.requestClose}
      header={
        <Column>
          <StepIndicator currentStep={draft.step} onSelect={wizard.goToStep} />
          {wizard.saveError && (
            <Banner
              tone="error"
              icon="harddisk-remove"
              message={t('draftNotStored')}
            />
          )}
          {header}
        </Column>
      }
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  primaryButton: {flex: 1},
  secondaryButton: {minWidth: '25%'},
});
