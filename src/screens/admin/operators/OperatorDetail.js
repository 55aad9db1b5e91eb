import {useTranslation} from 'react-i18next';
import {
  Banner,
  ChipField,
  FormScreen,
  SkeletonForm,
  TextField,
  useCloseScreen,
} from '../../../components';
import {operatorForm} from '../../../domain/adminForms';
import {useOperator, useSaveOperator} from '../../../queries/operators';
import {ActivationButton} from '../records/ActivationButton';
import {NEW_RECORD_ID, RecordLoader} from '../records/RecordLoader';
import {useRecordForm} from '../records/useRecordForm';

const ROLES = ['operator', 'admin'];

export function OperatorScreen({route}) {
  return <OperatorDetail operatorId={route.params.operatorId} />;
}

export function OperatorDetail({operatorId}) {
  return operatorId === NEW_RECORD_ID ? (
    <OperatorForm />
  ) : (
    <StoredOperatorForm operatorId={operatorId} />
  );
}

function StoredOperatorForm({operatorId}) {
  const {t} = useTranslation('admin');
  return (
    <RecordLoader
      skeleton={<SkeletonForm />}
      title={t('operators.edit')}
      query={useOperator(operatorId)}>
      {operator => <OperatorForm operator={operator} />}
    </RecordLoader>
  );
}

function OperatorForm({operator}) {
  const {t} = useTranslation('admin');
  const save = useSaveOperator(operator?.id);
  const saveActivation = useSaveOperator(operator?.id);
  const formProps = useRecordForm({
    form: operatorForm,
    record: operator,
    save,
    onSaved: useCloseScreen(),
  });

  return (
    <FormScreen
      title={operator ? t('operators.edit') : t('lists.operators.add')}
      {...formProps}>
      {({values}) => (
        <>
          {operator?.active === false && (
            <Banner tone="neutral" message={t('operators.disabledNotice')} />
          )}
          <TextField
            name="name"
            label={t('fields.name')}
            autoCapitalize="words"
          />
          <TextField
            name="email"
            label={t('fields.email')}
            hint={t('operators.emailHint')}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <ChipField
            name="role"
            label={t('fields.role')}
            hint={t(`operators.roleHints.${values.role}`)}
            options={ROLES.map(role => ({
              value: role,
              label: t(`common:roles.${role}`),
            }))}
          />
          {operator && (
            <ActivationButton
              kind="operators"
              record={operator}
              save={saveActivation}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
