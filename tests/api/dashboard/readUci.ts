// Reads a uci file by uci's own rules of quoting, and throws where uci would.

function wordsOf(line: string): string[] {
  const word = /(?:'[^']*'|\\.|[^\s'"\\#;])+/g;
  if (line.replace(word, '').trim() !== '') throw new Error(`Malformed uci: ${line}`);
  return (line.match(word) ?? []).map((text) => text.replace(/'([^']*)'|\\(.)/g, '$1$2'));
}

export function readUci(text = ''): Record<string, Record<string, any>> {
  const sections = {};
  let section;
  for (const line of text.split('\n').filter((one) => one.trim() !== '')) {
    const [keyword, name, value, ...more] = wordsOf(line);
    if (more.length > 0) throw new Error(`Malformed uci: ${line}`);
    if (keyword === 'config') section = sections[value] = { '.type': name };
    else if (keyword === 'list') (section[name] ??= []).push(value);
    else section[name] = value;
  }
  return sections;
}
