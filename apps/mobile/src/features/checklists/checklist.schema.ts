import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields, type RecordInput } from '../../storage/record.schema';

export const CHECKLIST_PHASES = ['pre', 'post'] as const;
export type ChecklistPhase = (typeof CHECKLIST_PHASES)[number];

export const MAX_NAME_LENGTH = 60;
export const MAX_ITEM_TEXT_LENGTH = 200;
export const MAX_ITEM_COUNT = 100;

const checklistItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  required: z.boolean(),
  /** Equals the item's index in `items`. */
  order: z.int(),
  /** The provision that a default item is based on. */
  legalBasis: z.string().nullable(),
});

const checklistTemplateSchema = z.object({
  ...recordFields,
  name: z.string(),
  phase: z.enum(CHECKLIST_PHASES),
  items: z.array(checklistItemSchema),
});

/** A run copies its template's name, phase and items, so template edits never change it. */
const checklistRunSchema = z.object({
  ...recordFields,
  templateId: z.string(),
  templateName: z.string(),
  phase: z.enum(CHECKLIST_PHASES),
  items: z.array(checklistItemSchema),
  flightId: z.string().nullable(),
  /** The ids of the checked items. */
  checked: z.array(z.string()),
  startedAt: isoInstantSchema,
  completedAt: isoInstantSchema.nullable(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;
/** Has no record header, because a default template is stored only once it is edited. */
export type ChecklistTemplate = RecordInput<z.infer<typeof checklistTemplateSchema>>;
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export const checklistTemplateCollection = defineCollection({
  name: 'checklistTemplates',
  schema: checklistTemplateSchema,
});

export const checklistRunCollection = defineCollection({
  name: 'checklistRuns',
  schema: checklistRunSchema,
});
