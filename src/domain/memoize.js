/** Memoises `compute(object)` by identity. In a loop over every horse it is far cheaper than `weakMapMemoize`. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => results.get(object) ?? results.set(object, compute(object)).get(object);
}
