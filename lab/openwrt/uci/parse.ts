// Reads the text of an /etc/config file, with any quoting, comments, line ends or byte-order mark.
import { applyChange, toPackage, type Package, type Section } from './package';

const QUOTED_OR_BARE = /'([^']*)'|"((?:[^"\\]|\\.)*)"|((?:[^\s'"#;\\]|\\.)+)/gs;
const TOKEN = new RegExp(`([\\n;])|[^\\S\\n]+|\\\\\\n|#[^\\n]*|((?:${QUOTED_OR_BARE.source})+)|(.)`, 'gs');
const NAME = /^\w+$/;

const unquote = (word: string): string =>
  word.replace(
    QUOTED_OR_BARE,
    (_, single?: string, double?: string, bare?: string) =>
      single ?? (double ?? bare ?? '').replace(/\\\n|\\(.)/gs, '$1'),
  );

export function parseConfig(file: string, savedText: string): Package {
  const text = `${savedText.replace(/\r\n?/g, '\n')}\n`;
  const sections = new Map<string, Section>();
  let current: string | null = null;
  let words: string[] = [];

  function refuse(offset: number, reason: string): never {
    throw new Error(`${file}, line ${text.slice(0, offset).split('\n').length}: ${reason}.`);
  }

  function endStatement(offset: number): void {
    const [keyword, first = '', second = ''] = words;
    if (keyword === undefined || keyword === 'package') return;
    if (words.length > 3) refuse(offset, 'a value with spaces needs quotes');
    if (keyword === 'config') {
      if (first === '' || (second !== '' && !NAME.test(second))) refuse(offset, 'a section has a bad type or name');
      current = second || `#${sections.size}`;
      return applyChange(sections, [second ? 'set' : 'add', current, first]);
    }
    if (keyword !== 'option' && keyword !== 'list') refuse(offset, 'expected config, option or list');
    if (current === null) refuse(offset, 'an option comes before the first section');
    if (!NAME.test(first)) refuse(offset, 'an option has a bad name');
    if (keyword === 'list') applyChange(sections, ['list-add', current, first, second]);
    else if (second !== '') applyChange(sections, ['set', current, first, second]);
  }

  for (const token of text.matchAll(TOKEN)) {
    const [, end, word] = token;
    if (token.at(-1) !== undefined) refuse(token.index, 'a quote is never closed');
    if (word !== undefined) words.push(unquote(word));
    if (end === undefined) continue;
    endStatement(token.index);
    words = [];
  }
  return toPackage(sections.values());
}
