import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {normalizeSearchText} from '../../domain/searchText';
import {SearchField} from '../inputs/SearchField';
import {CardList} from '../lists/CardList';
import {ListRow} from '../lists/ListRow';
import {QueryList} from '../lists/QueryList';
import {BottomSheet} from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

function filterOptions(options, text) {
  const term = normalizeSearchText(text);
  return options.filter(({label, description = ''}) =>
    normalizeSearchText(`${label} ${description}`).includes(term),
  );
}

/** Returns every option of a server query, or none while a search or a page may change them. */
function getLoadedOptions({query, toOption, search}) {
  return search || query.hasNextPage
    ? []
    : (query.items ?? []).map(item => toOption(item));
}

function OpenSelectSheet({
  onClose,
  title,
  options,
  value,
  onSelect,
  query,
  toOption,
  search,
  empty,
}) {
  const {t} = useTranslation();
  const [localText, setLocalText] = useState('');

  function renderOption(option) {
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        disabled={option.disabled}
        checked={option.value === value}
        onPress={() => {
          onClose();
          onSelect(option.value, option);
        }}
      />
    );
  }

  const allOptions = query
    ? getLoadedOptions({query, toOption, search})
    : options;
  if (
    allOptions.length > 0 &&
    allOptions.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH
  ) {
    return (
      <BottomSheet visible title={title} onClose={onClose}>
        <CardList role="radiogroup" aria-label={title}>
          {allOptions.map(renderOption)}
        </CardList>
      </BottomSheet>
    );
  }

  const {text, setText} = search ?? {text: localText, setText: setLocalText};
  const listProps = query
    ? {
        query,
        getKey: item => toOption(item).value,
        renderRow: item => renderOption(toOption(item)),
      }
    : {
        query: {items: filterOptions(options, text)},
        getKey: option => option.value,
        renderRow: renderOption,
      };
  return (
    <BottomSheet visible title={title} onClose={onClose} scroll={false}>
      {(search || !query) && (
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('search')}
        />
      )}
      <QueryList empty={empty} isFiltered={Boolean(text)} {...listProps} />
    </BottomSheet>
  );
}

/** Picks one of `options`, or one item of a server `query` (with `toOption` and `search`). */
export function SelectSheet({visible, ...sheetProps}) {
  return visible ? <OpenSelectSheet {...sheetProps} /> : null;
}
