// OpenWISP puts a value between single quotes as it stands, fills in `{{variables}}` and deletes runs of four spaces.
// uci joins quoted pieces, so closing and reopening the quotes carries any text through all three.

export const escapeUci = (text: string): string => text.replaceAll("'", "'\\''").replace(/\{(?=\{)| (?= )/g, "$&''");

export const unescapeUci = (text: string): string => text.replace(/'\\''|''/g, (mark) => (mark === "''" ? '' : "'"));
