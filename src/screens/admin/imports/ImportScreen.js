import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorBanner,
  ErrorState,
  IconBadge,
  ListRow,
  Screen,
  SkeletonList,
  StateView,
  SuccessMotion,
} from '../../../components';
import {getWrittenRowCount, isFileRefused} from '../../../domain/imports';
import {getErrorMessage} from '../../../formatting';
import {ImportCounts} from './ImportCounts';
import {ImportGuide} from './ImportGuide';
import {ImportPreview} from './ImportPreview';
import {ImportProblems} from './ImportProblems';
import {useImportFile} from './useImportFile';

export function ImportScreen({route, navigation}) {
  const {t} = useTranslation('adminImports');
  const {kind} = route.params;
  const importer = useImportFile(kind);
  const title = t(`titles.${kind}`);

  if (importer.isImported) {
    return (
      <Screen
        title={title}
        centered
        footer={
          <Button
            label={t('common:done')}
            onPress={() => navigation.goBack()}
          />
        }>
        <SuccessMotion>
          <StateView
            large
            icon="check-bold"
            tone="success"
            title={t('finished')}
            message={importer.file.name}
          />
        </SuccessMotion>
        <ImportCounts report={importer.report} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<ImportActions kind={kind} importer={importer} />}>
      {importer.file ? (
        <PickedFile kind={kind} importer={importer} />
      ) : (
        <ImportGuide kind={kind} />
      )}
    </Screen>
  );
}

function PickedFile({kind, importer}) {
  const {t} = useTranslation('adminImports');
  const {file, report, previewError} = importer;
  const isChecking = !report && !previewError;
  return (
    <>
      <Card>
        <ListRow
          leading={
            <IconBadge
              icon="file-table-outline"
              tone="primary"
              shape="square"
            />
          }
          title={file.name}
          subtitle={
            isChecking
              ? t('checking')
              : report?.rowCount > 0 && t('rowCount', {count: report.rowCount})
          }
        />
      </Card>
      {isChecking && <SkeletonList />}
      {previewError && (
        <PreviewError error={previewError} onRetry={importer.retryPreview} />
      )}
      {report?.errorCount > 0 && <ImportProblems report={report} />}
      {report?.errorCount === 0 && (
        <ImportPreview kind={kind} report={report} />
      )}
    </>
  );
}

function PreviewError({error, onRetry}) {
  const {t} = useTranslation('adminImports');
  if (!isFileRefused(error)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <StateView
      icon="file-alert-outline"
      tone="error"
      title={t('refused')}
      message={getErrorMessage(error, t)}
    />
  );
}

function ImportActions({kind, importer}) {
  const {t} = useTranslation('adminImports');
  const rowCount = importer.report
    ? getWrittenRowCount(kind, importer.report)
    : 0;
  return (
    <>
      <ErrorBanner error={importer.actionError} />
      {rowCount > 0 && (
        <Button
          label={t('import', {count: rowCount})}
          loading={importer.isImporting}
          onPress={importer.importFile}
        />
      )}
      {!importer.isImporting && (
        <Button
          variant={rowCount > 0 ? 'secondary' : 'primary'}
          icon="file-upload-outline"
          label={importer.file ? t('chooseAnother') : t('choose')}
          onPress={importer.pickFile}
        />
      )}
    </>
  );
}
