export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown instead of `label`, which a screen reader still says. */
  shortLabel?: string;
}

/** The props of a control that selects one of a few options. */
export interface SelectionProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Turns a string table's `{ value: label }` record into options, in its order. */
export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
