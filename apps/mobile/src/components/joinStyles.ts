import { clsx } from 'clsx';

type StyleCondition<Name extends string> = Name | Partial<Record<Name, boolean>>;

/** Picks styles by name, as clsx picks class names: `joinStyles(styles, 'base', { pressed })`. */
export function joinStyles<Styles>(
  styles: Styles,
  ...conditions: StyleCondition<keyof Styles & string>[]
): Styles[keyof Styles][] {
  return clsx(conditions)
    .split(' ')
    .map((name) => styles[name as keyof Styles]);
}
