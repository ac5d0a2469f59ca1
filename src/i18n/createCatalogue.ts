import type { RefusalReason } from '@domain/refusals';

type ListReasons<Area> = Area extends { refusals: infer Texts } ? keyof Texts : never;

/** Adds `refusals`, merged from the areas. A reason that no area translates fails the type check. */
export function createCatalogue<Areas extends Record<string, object>>(
  areas: Areas & Record<Exclude<RefusalReason, ListReasons<Areas[keyof Areas]>>, never>,
): Areas & { refusals: Record<RefusalReason, string> } {
  const refusalTexts = Object.values<object>(areas).map((area) => ('refusals' in area ? area.refusals : {}));
  return { ...areas, refusals: Object.assign({}, ...refusalTexts) as Record<RefusalReason, string> };
}
