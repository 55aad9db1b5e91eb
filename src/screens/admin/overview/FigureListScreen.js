import {useTranslation} from 'react-i18next';
import {ListDetailScreen} from '../../../components';
import {ExportButton} from '../exports/ExportButton';

/**
 * The list behind an Overview figure. Further props are `ListDetailScreen`'s.
 * @param {object} props
 * @param {{kind, filters}} [props.exported] the export that holds the same rows
 */
export function FigureListScreen({exported, ...listProps}) {
  const {t} = useTranslation('reports');
  return (
    <ListDetailScreen
      searchPlaceholder={t('overview.searchEmployees')}
      headerAction={exported && <ExportButton {...exported} />}
      {...listProps}
    />
  );
}
