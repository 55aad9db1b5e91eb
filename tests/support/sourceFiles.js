import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseSync, traverse} from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PARSE_OPTIONS = {
  configFile: false,
  babelrc: false,
  parserOpts: {plugins: ['jsx']},
};

/** Calls `collect(visit)` for each module in src/, and returns the results with their `fileName`. */
export function scanSourceFiles(collect) {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => {
      const code = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      const ast = parseSync(code, PARSE_OPTIONS);
      return collect(visitor => traverse(ast, visitor)).map(result => ({
        ...result,
        fileName,
      }));
    });
}

/** Returns the literals that `node` can evaluate to, looking through conditionals. */
export function listLiterals(node) {
  switch (node?.type) {
    case 'StringLiteral':
    case 'TemplateLiteral':
      return [node];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listLiterals);
    case 'LogicalExpression':
      return listLiterals(node.right);
    case 'JSXExpressionContainer':
      return listLiterals(node.expression);
    default:
      return [];
  }
}
