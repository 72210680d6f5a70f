const PREDICATE_BY_OPERATOR = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value !== null && value < operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>': (value, operand) => value !== null && value > operand,
  '>=': (value, operand) => value !== null && value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => Array.isArray(value) && value.includes(operand),
};

/** Evaluates a Firestore query filter on a cached `record`. */
export function matchesFilter(record, [field, operator, operand]) {
  return PREDICATE_BY_OPERATOR[operator](record[field], operand);
}
