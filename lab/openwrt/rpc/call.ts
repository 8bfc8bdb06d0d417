import type { Session } from './Sessions';

export const OK = 0;
export const INVALID_ARGUMENT = 2;
export const METHOD_NOT_FOUND = 3;
export const NOT_FOUND = 4;
export const NO_DATA = 5;
export const DENIED = 6;
export const TIMED_OUT = 7;
export const TOO_LARGE = 8;

export type Args = Record<string, unknown>;
/** A bare status, or the data of a success. */
export type Answer = number | object;
export type Method = (args: Args, session: Session) => Answer;
export type UbusObjects = Record<string, Record<string, Method>>;

// ubus treats an argument of the wrong type as absent.
export const asText = (value: unknown): string | undefined => (typeof value === 'string' ? value : undefined);
export const asWhole = (value: unknown): number | undefined => (Number.isInteger(value) ? Number(value) : undefined);
export const asTable = (value: unknown): Args | undefined =>
  typeof value === 'object' && value !== null && !Array.isArray(value) ? (value as Args) : undefined;
export const asTexts = (value: unknown): string[] | undefined =>
  Array.isArray(value) ? value.filter((entry) => typeof entry === 'string') : undefined;
