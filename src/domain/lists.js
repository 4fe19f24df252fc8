export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

export function sumBy(items, numberOf) {
  let sum = 0;
  for (const item of items) sum += numberOf(item);
  return sum;
}

export function withoutId(records, id) {
  return records.filter((record) => record.id !== id);
}
