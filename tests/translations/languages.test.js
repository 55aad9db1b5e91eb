import {createI18n, resolveLanguage} from '../../src/translations';

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['de-DE', 'pt-BR', 'en-GB'], 'pt-BR'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('the device languages %j resolve to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

test('a count selects the plural form and groups its digits', () => {
  const {t} = createI18n('pt-BR');

  expect([1, 20_000].map(count => t('itemCount', {count}))).toEqual([
    '1 item',
    '20.000 itens',
  ]);
});

test.each(['<b>&"', '$t(save)', '{{size}}'])(
  'the value %s is interpolated as plain text',
  badgeNo => {
    expect(createI18n('en').t('badgeNamed', {badgeNo})).toBe(
      `Badge ${badgeNo}`,
    );
  },
);
