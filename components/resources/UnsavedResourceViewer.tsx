// Previews an article or video that has no record: an editor's draft, or part of a starter topic.

import type { ReactNode } from 'react';

import { ResourceViewer } from '@/components/viewer/ResourceViewer';
import { getDefaultFields } from '@/domain/sync/editValidation';
import type { TFieldsInput, TRecord } from '@/domain/tables';
import { useLanguage } from '@/hooks/ui/useLanguage';

/** Fills its parent. `fields` must already be in the language to show. */
export function UnsavedResourceViewer({
    fields,
}: {
    fields: Omit<TFieldsInput<'resources'>, 'disorderId'>;
}): ReactNode {
    // Without a target, the article and video viewers read no record metadata and never call `onClose`.
    const resource = { ...getDefaultFields('resources'), ...fields, language: useLanguage() } as TRecord<'resources'>;
    return (
        <ResourceViewer
            content={{ resource, questions: [], steps: [], isComplete: true }}
            target={null}
            isCalmMode={false}
            onClose={() => undefined}
        />
    );
}
