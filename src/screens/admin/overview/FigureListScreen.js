import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListScreen} from '../../../components';
import {ExportSheet} from '../../../components/sheets/ExportSheet';

/**
 * The list behind an Overview figure. It takes `ListScreen`'s props, and
 * `exported` ({kind, filters}) when an export holds the same rows.
 */
export function FigureListScreen({exported, ...listProps}) {
  const {t} = useTranslation('reports');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const canExport = exported && listProps.query.items.length > 0;

  return (
    <>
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
