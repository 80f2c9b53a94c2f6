/** Gives `display_name`, `displayName` and `Display Name` one spelling. */
export function normaliseFieldName(fieldName: string): string {
  return fieldName.toLowerCase().replace(/[\s_-]/g, '');
}
