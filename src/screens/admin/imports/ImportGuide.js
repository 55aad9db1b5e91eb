import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorBanner,
  Row,
  StateView,
  StatusPill,
  Text,
} from '../../../components';
import {IMPORT_FIELDS} from '../../../domain/imports';
import {useShareImportTemplate} from '../../../queries/imports';

export function ImportGuide({kind}) {
  const {t} = useTranslation('adminImports');
  const template = useShareImportTemplate(kind);
  const {required, optional} = IMPORT_FIELDS[kind];
  return (
    <>
      <StateView
        icon="file-table-outline"
        title={t('guide.title')}
        message={t(`guide.messages.${kind}`)}
      />
      <Card>
        <FieldList
          title={t('guide.required')}
          fields={required}
          tone="primary"
        />
        <FieldList
          title={t('guide.optional')}
          fields={optional}
          tone="neutral"
        />
        <Text variant="caption" color="secondary">
          {t(`guide.notes.${kind}`)}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="share-variant-outline"
          label={t('guide.shareTemplate')}
          loading={template.isPending}
          onPress={template.shareTemplate}
        />
        <ErrorBanner error={template.error} />
      </Card>
    </>
  );
}

function FieldList({title, fields, tone}) {
  const {t} = useTranslation('adminImports');
  return (
    <>
      <Text variant="label">{title}</Text>
      <Row wrap gap="sm">
        {fields.map(field => (
          <StatusPill key={field} tone={tone} label={t(`fields.${field}`)} />
        ))}
      </Row>
    </>
  );
}
