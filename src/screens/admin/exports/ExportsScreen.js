import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CardList,
  ErrorBanner,
  IconBadge,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '../../../components';
import {ExportFormatList} from '../../../components/inputs/ExportFormatList';
import {useShareExport} from '../../../queries/exports';
import {buildInitialFilters, ExportFilters} from './ExportFilters';

const KIND_APPEARANCES = {
  movements: {icon: 'swap-horizontal', tone: 'primary'},
  assignments: {icon: 'hard-hat', tone: 'success'},
  stock: {icon: 'package-variant-closed', tone: 'exchange'},
  employees: {icon: 'account-hard-hat', tone: 'warning'},
};

export function ExportsScreen({route}) {
  const {t} = useTranslation('reports');
  const [kind, setKind] = useState('movements');
  const [format, setFormat] = useState('xlsx');
  const [filtersByKind, setFiltersByKind] = useState(() =>
    buildInitialFilters(route.params?.pointId ?? null),
  );
  const {shareExport, isPending, error} = useShareExport();
  const filters = filtersByKind[kind];

  const updateFilters = changes =>
    setFiltersByKind({...filtersByKind, [kind]: {...filters, ...changes}});

  return (
    <Screen
      title={t('exports.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            icon="share-variant-outline"
            label={t('exports.share')}
            loading={isPending}
            onPress={() => shareExport({kind, format, filters})}
          />
        </>
      }>
      <CardList role="radiogroup" aria-label={t('exports.content')}>
        {Object.entries(KIND_APPEARANCES).map(([option, appearance]) => (
          <ListRow
            key={option}
            leading={<IconBadge {...appearance} />}
            title={t(`exports.kinds.${option}.title`)}
            subtitle={t(`exports.kinds.${option}.description`)}
            checked={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </CardList>
      <SectionHeader variant="label" title={t('exports.filters')} />
      <ExportFilters kind={kind} filters={filters} onChange={updateFilters} />
      <SectionHeader variant="label" title={t('exports.format')} />
      <ExportFormatList value={format} onChange={setFormat} />
      <Text variant="caption" color="secondary">
        {t('exports.recordHint')}
      </Text>
    </Screen>
  );
}
