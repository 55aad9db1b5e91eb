import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import {ExportSheet} from '../../../components/sheets/ExportSheet';

/** The header action that exports a list. `kind` and `filters` are `ExportSheet`'s. */
export function ExportButton({kind, filters}) {
  const {t} = useTranslation('reports');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        variant="outlined"
        icon="tray-arrow-down"
        label={t('exports.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet
        visible={isSheetVisible}
        kind={kind}
        filters={filters}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
