import {useTranslation} from 'react-i18next';
import {
  ChipField,
  FormScreen,
  SectionHeader,
  SelectField,
  SkeletonForm,
  SwitchField,
  Text,
  TextField,
  useCloseScreen,
} from '../../../components';
import {organisationForm} from '../../../domain/adminForms';
import {
  useOrganisation,
  useTimeZones,
  useUpdateOrganisation,
} from '../../../queries/organisation';
import {LANGUAGES} from '../../../translations';
import {RecordLoader} from '../records/RecordLoader';
import {useRecordForm} from '../records/useRecordForm';

function toTimeZoneOption(name) {
  const parts = name.replaceAll('_', ' ').split('/');
  return {
    value: name,
    label: parts.at(-1),
    description: parts.slice(0, -1).join(', '),
  };
}

export function OrganisationScreen() {
  const {t} = useTranslation('admin');
  const organisation = useOrganisation();
  const timeZones = useTimeZones();
  const query = {
    data: timeZones.data && organisation.data,
    error: organisation.error ?? timeZones.error,
    refetch: () => Promise.all([organisation.refetch(), timeZones.refetch()]),
  };
  return (
    <RecordLoader
      skeleton={<SkeletonForm />}
      title={t('titles.organisation')}
      query={query}>
      {record => (
        <OrganisationForm
          organisation={record}
          timeZoneNames={timeZones.data}
        />
      )}
    </RecordLoader>
  );
}

function OrganisationForm({organisation, timeZoneNames}) {
  const {t} = useTranslation('admin');
  const formProps = useRecordForm({
    form: organisationForm,
    record: organisation,
    save: useUpdateOrganisation(),
    onSaved: useCloseScreen(),
  });
  return (
    <FormScreen title={t('titles.organisation')} {...formProps}>
      <TextField
        name="name"
        label={t('fields.name')}
        hint={t('organisation.nameHint')}
        autoCapitalize="words"
      />
      <SelectField
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('organisation.timeZoneHint')}
        options={timeZoneNames.map(toTimeZoneOption)}
      />
      <ChipField
        name="language"
        label={t('fields.language')}
        hint={t('organisation.languageHint')}
        options={LANGUAGES.map(({code, name}) => ({value: code, label: name}))}
      />
      <SwitchField
        name="faceMatchingEnabled"
        label={t('fields.faceMatchingEnabled')}
        hint={t('organisation.faceMatchingHint')}
      />
      <SectionHeader title={t('organisation.texts')} />
      <Text variant="caption" color="secondary">
        {t('organisation.textsHint')}
      </Text>
      <TextField
        multiline
        name="declarationText"
        label={t('fields.declarationText')}
      />
      <TextField
        multiline
        name="returnDeclarationText"
        label={t('fields.returnDeclarationText')}
      />
      <TextField multiline name="consentText" label={t('fields.consentText')} />
    </FormScreen>
  );
}
