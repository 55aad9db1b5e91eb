import {useTranslation} from 'react-i18next';

import {IconButton} from '../buttons/IconButton';
import {SearchField} from '../inputs/SearchField';
import {Screen} from '../layout/Screen';
import {QueryList} from './QueryList';

/** A Screen that holds one QueryList, under an optional search field and filters. */
export function ListScreen({
  title,
  leading,
  onBack,
  headerAction,
  footer,
  width,
  search,
  searchPlaceholder,
  filters,
  addAction,
  isFiltered = false,
  children,
  ...listProps
}) {
  const {t} = useTranslation();
  return (
    <Screen
      title={title}
      leading={leading}
      onBack={onBack}
      footer={footer}
      width={width}
      scroll={false}
      headerAction={
        <>
          {headerAction}
          {addAction && (
            <IconButton icon="plus" variant="filled" {...addAction} />
          )}
        </>
      }
      header={
        <>
          {search && (
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={searchPlaceholder ?? t('search')}
            />
          )}
          {filters}
        </>
      }>
      {children}
      <QueryList
        isFiltered={isFiltered || Boolean(search?.term)}
        {...listProps}
      />
    </Screen>
  );
}
