import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  CardList,
  ErrorBanner,
  IconBadge,
  ListRow,
  SectionHeader,
  SelectSheet,
} from '../../../components';
import {useSetLanguage, useSetTheme} from '../../../queries/preferences';
import {useUpdateProfile} from '../../../queries/profile';
import {
  selectLanguagePreference,
  selectThemePreference,
} from '../../../store/preferencesSlice';
import {LANGUAGES} from '../../../translations';

const THEMES = ['system', 'light', 'dark'];

function SelectRow({icon, title, options, value, onSelect}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}

export function DisplaySection() {
  const {t} = useTranslation('settings');
  const theme = useSelector(selectThemePreference);
  const language = useSelector(selectLanguagePreference);
  const setTheme = useSetTheme();
  const setLanguage = useSetLanguage();
  const updateProfile = useUpdateProfile();

  function selectLanguage(value) {
    setLanguage.mutate(value);
    // This only sets the language of emails, so a failure (offline) is not reported.
    updateProfile.mutate({language: value});
  }

  return (
    <>
      <SectionHeader variant="label" title={t('display.title')} />
      <CardList>
        <SelectRow
          icon="theme-light-dark"
          title={t('display.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`display.themes.${value}`),
          }))}
          value={theme}
          onSelect={value => setTheme.mutate(value)}
        />
        <SelectRow
          icon="translate"
          title={t('display.language')}
          options={[
            {value: null, label: t('display.deviceLanguage')},
            ...LANGUAGES.map(({code, name}) => ({value: code, label: name})),
          ]}
          value={language}
          onSelect={selectLanguage}
        />
      </CardList>
      <ErrorBanner error={setTheme.error ?? setLanguage.error} />
    </>
  );
}
