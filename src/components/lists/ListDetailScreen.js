import {TwoPane} from '../layout/TwoPane';
import {ListScreen} from './ListScreen';
import {getQueryItems} from './QueryList';

/**
 * A ListScreen whose rows open a detail: beside the list in a wide window, which starts on the
 * first row, and as a pushed screen otherwise. `selection` comes from `useDetailSelection`.
 * `renderRow(item, {selected, onPress})` passes its second argument on to the row.
 */
export function ListDetailScreen({
  selection,
  query,
  items = getQueryItems(query),
  getKey = item => item.id,
  getDetailId = getKey,
  renderRow,
  renderDetail,
  placeholder,
  ...listProps
}) {
  function renderSelectableRow(item) {
    const detailId = getDetailId(item);
    return renderRow(item, {
      selected: detailId === selection.selectedId,
      onPress: () => selection.openDetail(detailId),
    });
  }

  return (
    <TwoPane
      selection={selection}
      defaultId={items.length > 0 ? getDetailId(items[0]) : null}
      list={
        <ListScreen
          query={query}
          items={items}
          getKey={getKey}
          renderRow={renderSelectableRow}
          {...listProps}
        />
      }
      renderDetail={renderDetail}
      placeholder={placeholder}
    />
  );
}
