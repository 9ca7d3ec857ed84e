/**
 * Returns the fields of `editedFields` that differ from `initialFields`. A form that writes only
 * these keeps the changes that a sync stored while the form was open.
 */
export function pickChangedFields<T extends object>(
  initialFields: NoInfer<T>,
  editedFields: T,
): Partial<T> {
  const changedFields: Partial<T> = {};
  for (const name in editedFields) {
    const isChanged = JSON.stringify(editedFields[name]) !== JSON.stringify(initialFields[name]);
    if (isChanged) changedFields[name] = editedFields[name];
  }
  return changedFields;
}
