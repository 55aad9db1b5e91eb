import {useTranslation} from 'react-i18next';
import {
  FormScreen,
  FormSheet,
  Grid,
  NumberField,
  SectionHeader,
  TextField,
  useCloseScreen,
} from '../../../components';
import {pointForm} from '../../../domain/adminForms';
import {useSavePoint} from '../../../queries/points';
import {useRecordForm} from '../records/useRecordForm';

export function NewPointScreen() {
  const {t} = useTranslation('admin');
  const formProps = useRecordForm({
    form: pointForm,
    save: useSavePoint(),
    onSaved: useCloseScreen(),
  });
  return (
    <FormScreen title={t('lists.points.add')} {...formProps}>
      <PointFields codeHint={t('points.codeHint')} />
    </FormScreen>
  );
}

export function PointFormSheet({point, onClose}) {
  const {t} = useTranslation('admin');
  const formProps = useRecordForm({
    form: pointForm,
    record: point,
    save: useSavePoint(point.id),
  });
  return (
    <FormSheet
      visible
      title={t('points.edit')}
      onClose={onClose}
      {...formProps}>
      <PointFields codeHint={t('points.codeChangeHint')} />
    </FormSheet>
  );
}

function PointFields({codeHint}) {
  const {t} = useTranslation('admin');
  return (
    <>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" />
      <TextField
        name="code"
        label={t('fields.code')}
        hint={codeHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionHeader title={t('points.location')} trailing={t('optional')} />
      <Grid>
        <NumberField decimal name="lat" label={t('fields.lat')} />
        <NumberField decimal name="lng" label={t('fields.lng')} />
      </Grid>
    </>
  );
}
