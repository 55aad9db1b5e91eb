import {useTranslation} from 'react-i18next';
import {ListScreen, TwoPane} from '../../../components';
import {ExportButton} from '../exports/ExportButton';

/**
 * The list behind an Overview figure. Further props are `ListScreen`'s.
 * @param {object} props
 * @param {{selection, renderDetail, placeholder}} props.pane `TwoPane`'s props
 * @param {{kind, filters}} [props.exported] the export that holds the same rows
 */
export function FigureListScreen({pane, exported, ...listProps}) {
  const {t} = useTranslation('reports');
  const list = (
    <ListScreen
      searchPlaceholder={t('overview.searchEmployees')}
      headerAction={exported && <ExportButton {...exported} />}
      {...listProps}
    />
  );
  return <TwoPane list={list} {...pane} />;
}
