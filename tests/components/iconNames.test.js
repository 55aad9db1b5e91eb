import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {CATEGORY_ICONS} from '../../src/components/basics/IconBadge';
import {listLiterals, scanSourceFiles} from '../support/sourceFiles';

function collectIconNames(visit) {
  const literals = [];
  visit({
    JSXAttribute({node, parent}) {
      const attribute = node.name.name;
      if (
        /icon$/i.test(attribute) ||
        (attribute === 'name' && parent.name.name === 'Icon')
      ) {
        literals.push(...listLiterals(node.value));
      }
    },
    ObjectProperty({node}) {
      if (node.key.name === 'icon') {
        literals.push(...listLiterals(node.value));
      }
    },
  });
  return literals
    .filter(literal => literal.value)
    .map(literal => ({name: literal.value}));
}

// An unknown name renders as a question mark and raises no error.
test('every icon that the source names is in the font', () => {
  const icons = [
    ...scanSourceFiles(collectIconNames),
    ...Object.values(CATEGORY_ICONS).map(name => ({name})),
  ];

  expect(icons.filter(({name}) => !glyphMap[name])).toEqual([]);
});
