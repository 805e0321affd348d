import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift', '.ts': Lang.TypeScript };

export function parseFile(filePath: string): SgNode {
  return parse(LANGUAGES_BY_EXTENSION[path.extname(filePath)], readFileSync(filePath, 'utf8')).root();
}

export function findNodes(root: SgNode, ...kinds: string[]): SgNode[] {
  return root.findAll({ rule: { any: kinds.map((kind) => ({ kind })) } });
}

export function getStringValue(literal: SgNode) {
  return literal.text().slice(1, -1);
}

/** Lists the Swift or Kotlin files of one directory in modules/. */
export function listNativeSources(moduleDirectory: string, platform: 'ios' | 'android') {
  const sourceDirectory = path.join('modules', moduleDirectory, platform === 'ios' ? 'ios' : 'android/src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(swift|kt)$/.test(fileName))
    .map((fileName) => path.join(sourceDirectory, fileName));
}
