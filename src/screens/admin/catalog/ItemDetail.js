import {useTranslation} from 'react-i18next';
import {
  Banner,
  CATEGORY_ICONS,
  CategoryIcon,
  DateField,
  FormScreen,
  NumberField,
  SectionHeader,
  SelectField,
  SkeletonForm,
  SwitchField,
  TextField,
  useCloseScreen,
} from '../../../components';
import {itemForm} from '../../../domain/adminForms';
import {isCertificateExpired} from '../../../domain/kit';
import {useToday} from '../../../formatting';
import {useItem, useSaveItem} from '../../../queries/catalog';
import {ActivationButton} from '../records/ActivationButton';
import {NEW_RECORD_ID, RecordLoader} from '../records/RecordLoader';
import {useRecordForm} from '../records/useRecordForm';

export function ItemScreen({route}) {
  return <ItemDetail itemId={route.params.itemId} />;
}

export function ItemDetail({itemId}) {
  return itemId === NEW_RECORD_ID ? (
    <ItemForm />
  ) : (
    <StoredItemForm itemId={itemId} />
  );
}

function StoredItemForm({itemId}) {
  const {t} = useTranslation('admin');
  return (
    <RecordLoader
      skeleton={<SkeletonForm />}
      title={t('catalog.edit')}
      query={useItem(itemId)}>
      {item => <ItemForm item={item} />}
    </RecordLoader>
  );
}

function ItemForm({item}) {
  const {t} = useTranslation('admin');
  const today = useToday();
  const save = useSaveItem(item?.id);
  const saveActivation = useSaveItem(item?.id);
  const formProps = useRecordForm({
    form: itemForm,
    record: item,
    save,
    onSaved: useCloseScreen(),
  });
  const categoryOptions = Object.keys(CATEGORY_ICONS).map(category => ({
    value: category,
    label: t(`common:categories.${category}`),
    leading: <CategoryIcon category={category} size={36} />,
  }));

  return (
    <FormScreen
      title={item ? t('catalog.edit') : t('lists.catalog.add')}
      {...formProps}>
      {({values}) => (
        <>
          {item?.active === false && (
            <Banner tone="neutral" message={t('activation.catalog.effect')} />
          )}
          <TextField name="name" label={t('fields.name')} />
          <TextField
            name="sku"
            label={t('fields.sku')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SelectField
            name="category"
            label={t('fields.category')}
            options={categoryOptions}
          />
          <TextField
            name="sizes"
            label={t('fields.sizes')}
            hint={t('catalog.sizesHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField
            name="lifespanDays"
            label={t('fields.lifespanDays')}
            hint={t('catalog.lifespanHint')}
          />
          <SwitchField
            name="requiresReturn"
            label={t('fields.requiresReturn')}
            hint={t('catalog.requiresReturnHint')}
          />
          <SectionHeader
            title={t('catalog.certificate')}
            trailing={t('optional')}
          />
          <TextField
            name="certificateNumber"
            label={t('fields.certificateNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            name="certificateExpiresOn"
            label={t('fields.certificateExpiresOn')}
            placeholder={t('catalog.noExpiry')}
          />
          {isCertificateExpired(values, {today}) && (
            <Banner message={t('catalog.expiredNotice')} />
          )}
          {item && (
            <ActivationButton
              kind="catalog"
              record={item}
              save={saveActivation}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
