// A programme as its editor holds it. A switch turns an item's repeat on, and its hidden numbers are then not checked.

import { z } from 'zod';

import { MAX_ITEM_COUNT } from '@/domain/limits';
import type { TProgrammeItem } from '@/domain/programmes/programmes';
import { programmeItemSchema, programmes } from '@/domain/tables/programmeTables';

const DEFAULT_DUE_DAYS = 7;
const DEFAULT_REPEAT = { repeatEveryDays: 7, occurrenceCount: 6 };

const itemDraftSchema = z.discriminatedUnion('isRepeating', [
    programmeItemSchema.extend({
        isRepeating: z.literal(false),
        repeatEveryDays: z.custom<number>().transform(() => null),
        occurrenceCount: z.custom<number>().transform(() => 1),
    }),
    programmeItemSchema.extend({
        isRepeating: z.literal(true),
        repeatEveryDays: programmeItemSchema.shape.repeatEveryDays.unwrap().unwrap(),
    }),
]);

export const programmeDraftSchema = z.object({
    ...programmes.fields,
    items: z.array(itemDraftSchema).min(1).max(MAX_ITEM_COUNT),
});

export type TProgrammeDraft = z.input<typeof programmeDraftSchema>;

export type TProgrammeValues = z.output<typeof programmeDraftSchema>;

type TItemDraft = TProgrammeDraft['items'][number];

export function createItemDraft(resourceId: string, dueAfterDays = DEFAULT_DUE_DAYS): TItemDraft {
    return { resourceId, dueAfterDays, isRepeating: false, ...DEFAULT_REPEAT };
}

export function toItemDraft({ repeatEveryDays, ...item }: TProgrammeItem): TItemDraft {
    return repeatEveryDays === null
        ? createItemDraft(item.resourceId, item.dueAfterDays)
        : { ...item, repeatEveryDays, isRepeating: true };
}
