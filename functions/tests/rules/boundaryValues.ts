/** Strings on each side of the id, phone and date patterns. */
const PATTERN_SAMPLES = [
  '',
  'a',
  'a'.repeat(200),
  'a'.repeat(201),
  '_a',
  'a/b',
  '55113000014',
  '551130000142',
  '5511900000142',
  '55119000001422',
  '2027-12-31',
  '2027-13-01',
];

/** Returns values at and just past the limits of a field's JSON Schema, and values of other types. */
export function listBoundaryValues(fieldSchema) {
  const isNullable = fieldSchema.anyOf !== undefined;
  const { validValues, invalidValues } = listNonNullValues(isNullable ? fieldSchema.anyOf[0] : fieldSchema);
  return isNullable
    ? { validValues: [...validValues, null], invalidValues }
    : { validValues, invalidValues: [...invalidValues, null] };
}

function listNonNullValues({ type, enum: options, pattern, minimum, maximum, maxLength, maxItems, items }) {
  if (options) return { validValues: options, invalidValues: ['unknown', 1] };
  if (pattern) {
    const validValues = PATTERN_SAMPLES.filter((sample) => new RegExp(pattern).test(sample));
    return { validValues, invalidValues: [...PATTERN_SAMPLES.filter((sample) => !validValues.includes(sample)), 1] };
  }
  switch (type) {
    case 'boolean':
      return { validValues: [true, false], invalidValues: ['true', 1] };
    case 'integer':
      return { validValues: [minimum, maximum], invalidValues: [minimum - 1, maximum + 1, minimum + 0.5, '1'] };
    case 'number':
      return {
        validValues: [minimum, minimum + 0.5, maximum],
        invalidValues: [minimum - 0.5, maximum + 0.5, NaN, '1'],
      };
    case 'string':
      return {
        validValues: ['a', ...['ç', '\n', '🌸'].map((character) => character.repeat(maxLength))],
        invalidValues: ['', 'a'.repeat(maxLength + 1), '🌸'.repeat(maxLength + 1), ['a']],
      };
    case 'array': {
      const item = items.type === 'string' ? '2027-01-31' : {};
      return { validValues: [[], Array(maxItems).fill(item)], invalidValues: [Array(maxItems + 1).fill(item), 'a'] };
    }
    default:
      throw new Error(`listBoundaryValues has no case for type ${type}`);
  }
}
