/** One choice of a picker, menu, bar or set of chips. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}
