import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../formatting';
import {spacing} from '../../theme';
import {Spinner} from '../basics/Spinner';
import {Card} from '../cards/Card';
import {Banner} from '../feedback/Banner';
import {SkeletonList} from '../feedback/Skeleton';
import {ErrorState, StateView} from '../feedback/StateView';
import {Column} from '../layout/Flex';
import {SectionHeader} from '../layout/SectionHeader';
import {useRefreshControl} from '../layout/useRefreshControl';
import {GroupedRow} from './CardList';

export function getQueryItems({items, data}) {
  return items ?? data?.items ?? data ?? [];
}

function EmptyListState({query, empty, isFiltered}) {
  const {t} = useTranslation();
  if (query.isPending) {
    return <SkeletonList />;
  }
  const noResults = {
    icon: 'magnify',
    title: t('states.noResultsTitle'),
    message: t('states.noResultsMessage'),
  };
  return (
    <Card>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <StateView {...(isFiltered || !empty ? noResults : empty)} />
      )}
    </Card>
  );
}

/**
 * A virtualised list with its loading, empty, error and offline states.
 * `query` is a paged list (`usePagedList`), or a query whose data is an array or `{ items }`.
 */
export function QueryList({
  query,
  items = getQueryItems(query),
  renderRow,
  empty,
  isFiltered = false,
  getKey = item => item.id,
  getSectionTitle,
  header,
  grouped = true,
  style,
}) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const showsErrorBanner = Boolean(query.error) && items.length > 0;

  function isSectionStart(index) {
    if (index === 0 || index === items.length) {
      return true;
    }
    return (
      getSectionTitle?.(items[index]) !== getSectionTitle?.(items[index - 1])
    );
  }

  function renderItem({item, index}) {
    const isFirst = isSectionStart(index);
    return (
      <>
        {isFirst && getSectionTitle && (
          <SectionHeader
            variant="label"
            title={getSectionTitle(item)}
            style={[
              styles.sectionHeader,
              index === 0 && styles.firstSectionHeader,
            ]}
          />
        )}
        {grouped ? (
          <GroupedRow isFirst={isFirst} isLast={isSectionStart(index + 1)}>
            {renderRow(item)}
          </GroupedRow>
        ) : (
          <View style={!isFirst && styles.separateRow}>{renderRow(item)}</View>
        )}
      </>
    );
  }

  return (
    <Column style={[styles.container, style]}>
      {showsErrorBanner && (
        <Banner
          message={getErrorMessage(query.error, t)}
          actionLabel={t('retry')}
          onPress={() => query.refetch()}
        />
      )}
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={item => String(getKey(item))}
        renderItem={renderItem}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        onEndReached={() => query.loadMore?.()}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          header ? <Column style={styles.header}>{header}</Column> : null
        }
        ListEmptyComponent={
          <EmptyListState query={query} empty={empty} isFiltered={isFiltered} />
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <Spinner style={styles.separateRow} />
          ) : null
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {paddingBottom: spacing.lg},
  header: {marginBottom: spacing.md},
  sectionHeader: {marginTop: spacing.lg, marginBottom: spacing.sm},
  firstSectionHeader: {marginTop: 0},
  separateRow: {marginTop: spacing.md},
});
