import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { parse as parseProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';

registerDynamicLanguage({ kotlin, swift });

/** Tree-sitter recovers from a missing brace with a zero-width node instead of an ERROR node. */
function findErrorNode(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || node.text() === '') return node;
  return node.children().map(findErrorNode).find(Boolean);
}

function parseSource(language: 'kotlin' | 'swift', text: string): void {
  const errorNode = findErrorNode(parse(language, text).root());
  if (errorNode) throw new SyntaxError(`line ${errorNode.range().start.line + 1}`);
}

function parseXml(text: string): void {
  const result = XMLValidator.validate(text);
  if (result !== true) throw new SyntaxError(`line ${result.err.line}: ${result.err.msg}`);
}

function parsePlist(text: string): void {
  parseXml(text);
  plist.parse(text);
}

const PARSERS: Record<string, (text: string) => unknown> = {
  '.kt': (text) => parseSource('kotlin', text),
  '.swift': (text) => parseSource('swift', text),
  '.xml': parseXml,
  '.xcscheme': parseXml,
  '.plist': parsePlist,
  '.entitlements': parsePlist,
  '.xcprivacy': parsePlist,
  '.pbxproj': parseProject,
  '.json': JSON.parse,
};

export function hasParser(file: string): boolean {
  return path.extname(file) in PARSERS;
}

export function checkSyntax(file: string, text: string): string[] {
  try {
    PARSERS[path.extname(file)]?.(text);
    return [];
  } catch (error) {
    return [`${file}: ${String(error)}`];
  }
}
