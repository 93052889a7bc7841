import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import type { ProjectCopy } from './project-copy.ts';

registerDynamicLanguage({ kotlin, swift });

function findFaults(node: SgNode): SgNode[] {
  // The parser fills in a missing brace as an empty leaf.
  const broken = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return broken ? [node] : node.children().flatMap(findFaults);
}

/** Grammar only: it sees no wrong name or type. */
export function assertParses(file: string, source: string): void {
  const [fault] = findFaults(parse(file.endsWith('.kt') ? 'kotlin' : 'swift', source).root());
  if (fault) throw new Error(`${file}:${fault.range().start.line + 1} has a syntax error`);
}

export function checkNativeSyntax(project: ProjectCopy): string {
  const files = globSync('{modules,app-intents}/**/*.{kt,swift}', { cwd: project.root });
  assert(files.length > 0, 'found no native files');
  for (const file of files) assertParses(file, project.read(file));
  return `${files.length} Kotlin and Swift files parse`;
}
