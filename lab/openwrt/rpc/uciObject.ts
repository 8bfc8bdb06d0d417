// Reading and staging. rpcd checks names and JSON types, and never what a value means.
import type { Device } from '../Device';
import { Draft } from '../uci/Draft';
import { anonymousName, ofType, packageReply, sectionReply, type Package, type Section } from '../uci/package';
import { asTable, asText, asTexts, asWhole, DENIED, INVALID_ARGUMENT, NOT_FOUND, OK } from './call';
import type { Answer, Args, Method } from './call';
import { allows } from './grants';

const NAME = /^\w+$/;
const TYPE = /^[!-~]+$/;
const CONTROL_CHARACTER = /[\x01-\x08\x0b\x0c\x0e-\x1f]/;

type ConfigMethod = (args: Args, sections: Package, draft: Draft) => Answer;
type Values = [option: string, value: string | string[]][];

function toUciText(value: unknown): string | undefined {
  if (typeof value === 'string') return value.split('\0')[0];
  if (typeof value === 'boolean') return value ? '1' : '0';
  const whole = asWhole(value);
  return whole === undefined ? undefined : String(whole < 0 ? whole >>> 0 : whole);
}

/** Undefined when any of them is unusable, and then none is staged. */
function readValues(table: Args): Values | undefined {
  const values: Values = [];
  for (const [option, raw] of Object.entries(table)) {
    const value = Array.isArray(raw) ? raw.flatMap((entry) => toUciText(entry) ?? []) : toUciText(raw);
    if (value === undefined || !NAME.test(option)) return undefined;
    values.push([option, value]);
  }
  return values;
}

function findSection(sections: Package, name: string): Section | undefined {
  const [, type, position] = /^@(.+)\[(-?\d+)\]$/.exec(name) ?? [];
  return type === undefined ? sections.get(name) : ofType(sections, type).at(Number(position));
}

function chosenSections(args: Args, sections: Package): Section[] | undefined {
  const [name, type] = [asText(args.section), asText(args.type)];
  if (name !== undefined) return [findSection(sections, name) ?? []].flat();
  return type === undefined ? undefined : ofType(sections, type);
}

/** A list is appended to what is there. Text with a control character is dropped without a word. */
function stageValue(draft: Draft, sections: Package, name: string, [option, value]: Values[number]): void {
  const present = sections.get(name)?.options.get(option);
  if (Array.isArray(value)) {
    for (const entry of value) if (!CONTROL_CHARACTER.test(entry)) draft.stage(['list-add', name, option, entry]);
  } else if (value === '') {
    if (present !== undefined) draft.stage(['remove', name, option]);
  } else if (CONTROL_CHARACTER.test(value)) {
    draft.droppedValue = true;
  } else if (value !== present) {
    draft.stage(['set', name, option, value]);
  }
}

const get: ConfigMethod = (args, sections) => {
  const [name, option] = [asText(args.section), asText(args.option)];
  if (name === undefined) return { values: packageReply(sections, asText(args.type)) };
  const section = findSection(sections, name);
  if (option === undefined) return section ? { values: sectionReply(section) } : OK;
  const value = section?.options.get(option);
  return value === undefined ? OK : { value };
};

const add: ConfigMethod = (args, sections, draft) => {
  const [type, given] = [asText(args.type), asText(args.name)];
  const values = readValues(asTable(args.values) ?? {});
  if (!values || !TYPE.test(type ?? '') || type === undefined || !NAME.test(given ?? 'anonymous'))
    return INVALID_ARGUMENT;
  const name = given ?? anonymousName(sections.size + 1, type);
  if (sections.get(name)?.type !== type) draft.stage([given === undefined ? 'add' : 'set', name, type]);
  for (const value of values) stageValue(draft, sections, name, value);
  return { section: name };
};

const set: ConfigMethod = (args, sections, draft) => {
  const table = asTable(args.values);
  const values = table && readValues(table);
  const chosen = chosenSections(args, sections);
  if (!chosen || !values || values.some(([, value]) => Array.isArray(value) && value.length === 0))
    return INVALID_ARGUMENT;
  if (chosen.length === 0 || values.length === 0) return NOT_FOUND;
  for (const { name, options } of chosen) {
    for (const [option, value] of values) {
      const replacesList = Array.isArray(value) || Array.isArray(options.get(option));
      if (replacesList && options.has(option)) draft.stage(['remove', name, option]);
      stageValue(draft, sections, name, [option, value]);
    }
  }
  return OK;
};

const remove: ConfigMethod = (args, sections, draft) => {
  const chosen = chosenSections(args, sections);
  if (!chosen) return INVALID_ARGUMENT;
  const options = asTexts(args.options) ?? (typeof args.option === 'string' ? [args.option] : undefined);
  const staged = draft.changes.length;
  for (const section of chosen) {
    if (!options) draft.stage(['remove', section.name]);
    for (const option of options ?? []) if (section.options.has(option)) draft.stage(['remove', section.name, option]);
  }
  return draft.changes.length > staged ? OK : NOT_FOUND;
};

const order: ConfigMethod = (args, sections, draft) => {
  const names = asTexts(args.sections);
  if (!names) return INVALID_ARGUMENT;
  const known = names.filter((name) => sections.has(name));
  known.forEach((name, position) => draft.stage(['order', name, String(position)]));
  return known.length === names.length ? OK : NOT_FOUND;
};

export function uciObject(device: Device): Record<string, Method> {
  const onConfig =
    (mode: 'read' | 'write', method: ConfigMethod): Method =>
    (args, session) => {
      const config = asText(args.config);
      if (config === undefined) return INVALID_ARGUMENT;
      if (!allows(session.grants, 'uci', config, mode)) return DENIED;
      const saved = device.flash.packages.get(config);
      if (!saved) return NOT_FOUND;
      const draft = session.drafts.get(config) ?? new Draft();
      session.drafts.set(config, draft);
      return method(args, draft.over(saved), draft);
    };
  const changesOfOne = onConfig('read', (_args, _sections, { changes }) => ({ changes: [...changes] }));

  return {
    get: onConfig('read', get),
    add: onConfig('write', add),
    set: onConfig('write', set),
    delete: onConfig('write', remove),
    order: onConfig('write', order),
    changes(args, session) {
      if (asText(args.config) !== undefined) return changesOfOne(args, session);
      const staged = [...session.drafts].filter(([, { changes }]) => changes.length > 0);
      return { changes: Object.fromEntries(staged.map(([config, { changes }]) => [config, [...changes]])) };
    },
    apply: (args, session) => device.applier.apply(session, args.rollback === true, asWhole(args.timeout) ?? 60),
    confirm: (_, session) => device.applier.confirm(session),
    rollback: (_, session) => device.applier.rollback(session),
  };
}
