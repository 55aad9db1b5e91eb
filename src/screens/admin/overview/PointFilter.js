import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FilterSelect} from '../../../components';
import {useAllPoints} from '../../../queries/points';
import {useIsLargeText} from '../../../theme';

/** Picks one point, or null for all of them. */
export function PointFilter({value, onChange}) {
  const {t} = useTranslation('reports');
  const isLargeText = useIsLargeText();
  const points = useAllPoints().items;
  return (
    <FilterSelect
      title={t('pointFilter.title')}
      options={[
        {value: null, label: t('pointFilter.all')},
        ...points.map(point => ({value: point.id, label: point.name})),
      ]}
      value={value}
      onChange={onChange}
      style={[styles.chip, !isLargeText && styles.narrow]}
    />
  );
}

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start'},
  narrow: {maxWidth: 180},
});
