// What every field of the resource editor shares. Unlike react-hook-form's own context, its value does not change on
// a keystroke, so typing re-renders only the edited field.

import { createContext, useContext } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { TLanguage } from '@/domain/languages';
import type { IResourceDraft } from '@/domain/resources/draft/resourceDraft';

interface IEditorContext extends Pick<
    UseFormReturn<IResourceDraft>,
    'control' | 'getValues' | 'setValue' | 'setFocus'
> {
    /** Null while the draft has no translation. */
    translationLanguage: TLanguage | null;
}

export const EditorContext = createContext<IEditorContext | null>(null);

export function useEditorContext(): IEditorContext {
    const context = useContext(EditorContext);
    if (!context) {
        throw new Error('useEditorContext requires an enclosing ResourceEditor.');
    }
    return context;
}
