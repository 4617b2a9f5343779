const { readFileSync } = require('node:fs');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

/** The parser recovers from a syntax error with an ERROR node, or with an empty node for a missing token. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ swift });

for (const filePath of process.argv.slice(2)) {
  const root = parse('swift', readFileSync(filePath, 'utf8')).root();
  for (const node of findSyntaxErrors(root)) {
    const { line, column } = node.range().start;
    console.error(`${filePath}:${line + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
