import type { CatalogueItem } from '@/lib/generated/api';

import { type Department, DEPARTMENTS, DEPARTMENTS_BY_CATEGORY } from './departments';
import { describeItemType } from './describeItemType';

const TOKEN = /[a-z]+|\d+(\.\d+)?/g;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z])/g;
const UNIT_SYMBOLS = new Map([
  ['amp', 'a'],
  ['volt', 'v'],
  ['watt', 'w'],
]);
const PLURAL_SUFFIX = /([a-z]{3})(ies|s)$/;

export type DepartmentFilter = Department | 'All';

/** Splits digits from letters, so that "30A" and "30 A" give the same tokens. */
function splitTokens(text: string): string[] {
  return text.toLowerCase().match(TOKEN) ?? [];
}

function listItemTokens(item: CatalogueItem): string[] {
  const { name, manufacturer, category, ratingValue, unit } = item;
  const categoryWords = category.replace(CAMEL_CASE_BOUNDARY, '$1 $2');
  return splitTokens(
    `${name} ${manufacturer} ${categoryWords} ${describeItemType(item)} ${ratingValue} ${unit}`,
  );
}

/** A number matches whole, so that "30" does not find a 300 A fuse. */
function matchesToken(itemToken: string, queryToken: string): boolean {
  const isNumber = !Number.isNaN(Number(queryToken));
  if (isNumber) return itemToken === queryToken;
  const stem = queryToken.replace(PLURAL_SUFFIX, '$1');
  return itemToken.includes(stem) || itemToken === UNIT_SYMBOLS.get(stem);
}

function matchesQuery(item: CatalogueItem, query: string): boolean {
  if (item.sku.toLowerCase().startsWith(query.trim().toLowerCase())) return true;
  const itemTokens = listItemTokens(item);
  const queryTokens = splitTokens(query);
  return (
    queryTokens.length > 0 &&
    queryTokens.every((queryToken) =>
      itemTokens.some((itemToken) => matchesToken(itemToken, queryToken)),
    )
  );
}

function getDepartmentIndex({ category }: CatalogueItem): number {
  return DEPARTMENTS.indexOf(DEPARTMENTS_BY_CATEGORY[category]);
}

/** Lists the parts on sale that match every word of `query`, or whose SKU starts with it. */
export function searchParts(
  items: readonly CatalogueItem[],
  query: string,
  department: DepartmentFilter,
): CatalogueItem[] {
  return items
    .filter((item) => !item.kitOnly && matchesQuery(item, query))
    .filter((item) => department === 'All' || DEPARTMENTS_BY_CATEGORY[item.category] === department)
    .sort(
      (a, b) =>
        getDepartmentIndex(a) - getDepartmentIndex(b) ||
        Number(a.category > b.category) - Number(a.category < b.category) ||
        a.ratingValue - b.ratingValue,
    );
}
