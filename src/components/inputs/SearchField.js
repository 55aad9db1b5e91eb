import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getMaxFontScale, spacing} from '../../theme';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Flex';
import {TextInput} from './TextInput';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 200;
// A placeholder neither wraps nor scrolls.
const MAX_PLACEHOLDER_SCALE = 1.3;

/** Holds a search field's `text`, and `term`: the trimmed text once typing has paused. */
export function useSearch() {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return {text, setText, term};
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  trailing,
  ...inputProps
}) {
  const {t} = useTranslation();
  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      maxFontSizeMultiplier={
        value ? getMaxFontScale('body') : MAX_PLACEHOLDER_SCALE
      }
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        <Row style={styles.trailing}>
          {Boolean(value) && (
            <IconButton
              icon="close"
              iconSize={20}
              label={t('clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
          {trailing}
        </Row>
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {gap: 0, marginRight: -spacing.sm},
});
