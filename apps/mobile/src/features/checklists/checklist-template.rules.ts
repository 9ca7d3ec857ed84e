import type { Language } from '../../i18n/language';
import type { ChecklistItem, ChecklistTemplate } from './checklist.schema';
import { createDefaultTemplates, isDefaultTemplate } from './default-templates';

export type ItemInput = Pick<ChecklistItem, 'id' | 'text' | 'required'>;

/** Returns the defaults, each replaced by its edited copy, then the pilot's own by name. */
export function listTemplates(
  storedTemplates: readonly ChecklistTemplate[],
  language: Language,
): ChecklistTemplate[] {
  const defaultTemplates = createDefaultTemplates(language).map(
    (template) => storedTemplates.find(({ id }) => id === template.id) ?? template,
  );
  const customTemplates = storedTemplates
    .filter(({ id }) => !isDefaultTemplate(id))
    .sort((first, second) => first.name.localeCompare(second.name, language));
  return [...defaultTemplates, ...customTemplates];
}

function renumberItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  return items.map((item, order) => ({ ...item, order }));
}

/** Replaces the item with `input.id`, or appends it. Reworded text loses its legal basis. */
export function upsertItem(items: readonly ChecklistItem[], input: ItemInput): ChecklistItem[] {
  if (!items.some(({ id }) => id === input.id)) {
    return [...items, { ...input, order: items.length, legalBasis: null }];
  }
  return items.map((item) => {
    if (item.id !== input.id) return item;
    return { ...item, ...input, legalBasis: item.text === input.text ? item.legalBasis : null };
  });
}

export function removeItem(items: readonly ChecklistItem[], itemId: string): ChecklistItem[] {
  return renumberItems(items.filter(({ id }) => id !== itemId));
}

/** A `toIndex` outside the list moves the item to the nearest end. */
export function moveItem(
  items: readonly ChecklistItem[],
  fromIndex: number,
  toIndex: number,
): ChecklistItem[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(Math.max(0, toIndex), 0, ...movedItems);
  return renumberItems(reorderedItems);
}

export function hasSameItems(first: readonly ItemInput[], second: readonly ItemInput[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ text, required }, index) =>
        text === second[index]?.text && required === second[index].required,
    )
  );
}
