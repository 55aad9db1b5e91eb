import {useTranslation} from 'react-i18next';
import {ListRow, StatusPill} from '../../../components';

/** A row of a RecordListScreen. `pill` holds StatusPill props, and gives way to "Inactive". */
export function RecordRow({record, pill, ...rowProps}) {
  const {t} = useTranslation();
  const shownPill = record.active
    ? pill
    : {
        tone: 'neutral',
        icon: 'pause-circle-outline',
        label: t('common:inactive'),
      };
  return (
    <ListRow
      title={record.name}
      trailing={shownPill && <StatusPill {...shownPill} />}
      chevron={!shownPill}
      {...rowProps}
    />
  );
}
