import {useTranslation} from 'react-i18next';
import {EXPORT_FORMATS} from '../../queries/exports';
import {CardList} from '../lists/CardList';
import {ListRow} from '../lists/ListRow';

export function ExportFormatList({value, onChange}) {
  const {t} = useTranslation('reports');
  return (
    <CardList role="radiogroup" aria-label={t('exports.format')}>
      {EXPORT_FORMATS.map(format => (
        <ListRow
          key={format}
          title={t(`exports.formats.${format}.title`)}
          subtitle={t(`exports.formats.${format}.description`)}
          checked={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </CardList>
  );
}
