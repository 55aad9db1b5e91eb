import {createI18n, LANGUAGES, NAMESPACES} from '../../src/translations';
import {listLiterals, scanSourceFiles} from '../support/sourceFiles';

const PLURAL_SUFFIX = /_(one|other)$/;
const WILDCARD = '*';
// Outside a call of `t`, a single word is more likely to be something other than a key.
const DOTTED_KEY = /^\w+[.:][\w.*]+$/;

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the language's texts by 'namespace:key'. */
function loadMessages(language) {
  const i18n = createI18n(language);
  return Object.fromEntries(
    NAMESPACES.flatMap(namespace =>
      flattenMessages(
        i18n.getResourceBundle(language, namespace),
        `${namespace}:`,
      ),
    ),
  );
}

function listPlaceholders(key, text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  // A singular may spell its number out.
  return [...new Set(names)]
    .filter(name => name !== 'count' || !key.endsWith('_one'))
    .sort();
}

/** Returns the literal's text, with a wildcard for each expression of a template. */
function readLiteral(node) {
  return (
    node.value ?? node.quasis.map(quasi => quasi.value.cooked).join(WILDCARD)
  );
}

/**
 * Collects each literal that could be a key, as a pattern over 'namespace:key'. A module that gets
 * `t` as an argument names no namespace, so its keys may be in any.
 */
function collectReferences(visit) {
  const namespaces = [];
  const literals = [];
  const translatedLiterals = new Set();
  visit({
    CallExpression({node}) {
      if (node.callee.name === 'useTranslation') {
        namespaces.push(node.arguments[0]?.value ?? 'common');
      } else if (node.callee.name === 't') {
        listLiterals(node.arguments[0]).forEach(literal =>
          translatedLiterals.add(literal),
        );
      }
    },
    'StringLiteral|TemplateLiteral': ({node}) => {
      literals.push(node);
    },
  });
  const defaultPrefix = `(${(namespaces.length > 0 ? namespaces : NAMESPACES).join('|')}):`;
  const words = literals.map(readLiteral).filter(text => /^\w+$/.test(text));
  return literals
    .map(literal => ({
      text: readLiteral(literal),
      isTranslated: translatedLiterals.has(literal),
    }))
    .filter(({text, isTranslated}) => isTranslated || DOTTED_KEY.test(text))
    .map(reference => {
      const prefix = reference.text.includes(':') ? '' : defaultPrefix;
      const source = reference.text
        .replaceAll('.', '\\.')

        // A key that starts with an expression would otherwise match a whole namespace.
        .replace(/(?<=^|:)\*/, `(${words.join('|')})`)
        .replaceAll(WILDCARD, '[^:]+');
      return {...reference, pattern: new RegExp(`^${prefix}${source}$`)};
    });
}

const english = loadMessages('en');
const englishKeys = Object.keys(english).map(key =>
  key.replace(PLURAL_SUFFIX, ''),
);
const references = scanSourceFiles(collectReferences);

test('every key that the source translates exists', () => {
  const missingKeys = references
    .filter(
      ({isTranslated, pattern}) =>
        isTranslated && !englishKeys.some(key => pattern.test(key)),
    )
    .map(({fileName, text}) => `${fileName}: ${text}`);

  expect(missingKeys).toEqual([]);
});

test('every key is used, apart from error codes, which the server chooses', () => {
  const unusedKeys = englishKeys.filter(
    key =>
      !key.includes(':errors.') &&
      !references.some(({pattern}) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every plural has both forms', () => {
  const incompleteKeys = Object.keys(english)
    .filter(key => PLURAL_SUFFIX.test(key))
    .map(key => key.replace(PLURAL_SUFFIX, ''))
    .filter(key => !english[`${key}_one`] || !english[`${key}_other`]);

  expect(incompleteKeys).toEqual([]);
});

describe.each(LANGUAGES.filter(({code}) => code !== 'en'))(
  '$name',
  ({code}) => {
    const messages = loadMessages(code);

    test('has a text for every English key', () => {
      expect(Object.keys(english).filter(key => !messages[key])).toEqual([]);
    });

    test('has no key that English lacks', () => {
      expect(Object.keys(messages).filter(key => !english[key])).toEqual([]);
    });

    test('has the placeholders of the English texts', () => {
      const mismatchedKeys = Object.keys(messages).filter(
        key =>
          english[key] &&
          String(listPlaceholders(key, messages[key])) !==
            String(listPlaceholders(key, english[key])),
      );

      expect(mismatchedKeys).toEqual([]);
    });
  },
);
