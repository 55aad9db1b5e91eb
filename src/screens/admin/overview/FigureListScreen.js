import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListScreen, TwoPane} from '../../../components';
import {ExportSheet} from '../../../components/sheets/ExportSheet';

/**
 * The list behind an Overview figure. Further props are `ListScreen`'s.
 * @param {object} props
 * @param {{selection, renderDetail, placeholder}} props.pane `TwoPane`'s props
 * @param {{kind, filters}} [props.exported] the export that holds the same rows
 */
export function FigureListScreen({pane, exported, ...listProps}) {
  const {t} = useTranslation('reports');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const canExport = exported && listProps.query.items.length > 0;

  const list = (
    <ListScreen
      searchPlaceholder={t('overview.searchEmployees')}
      headerAction={
        canExport && (
          <IconButton
            icon="tray-arrow-down"
            variant="outlined"
            label={t('exports.action')}
            onPress={() => setIsExportVisible(true)}
          />
        )
      }
      {...listProps}
    />
  );

  return (
    <>
      <TwoPane list={list} {...pane} />
      {exported && (
        <ExportSheet
          visible={isExportVisible}
          onClose={() => setIsExportVisible(false)}
          {...exported}
        />
      )}
    </>
  );
}
