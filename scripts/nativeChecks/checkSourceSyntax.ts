import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listNativeFiles } from './listNativeFiles';

/** The parser marks unexpected text as ERROR and inserts an empty node for a missing token. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findInvalidNodes);
}

function checkFile(language: string, filePath: string): string[] {
  const root = parse(language, readFileSync(filePath, 'utf8')).root();
  return findInvalidNodes(root).map(
    (node) => `${filePath}:${node.range().start.line + 1}: syntax error`,
  );
}

export function checkSourceSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return [
    ...listNativeFiles(['.swift']).flatMap((filePath) => checkFile('swift', filePath)),
    ...listNativeFiles(['.kt']).flatMap((filePath) => checkFile('kotlin', filePath)),
  ];
}
