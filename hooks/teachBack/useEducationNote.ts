// A visit's education note, and the action that copies it to the clipboard.

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import type { IVisitSummary } from '@/domain/teachBack/visitSummary';
import { useClinician } from '@/hooks/session/useClinician';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToast } from '@/hooks/ui/useToast';
import { formatEducationNote, NOTE_NAMESPACES } from '@/services/teachBack/educationNote';

export function useEducationNote(summary: IVisitSummary): { noteText: string; copyNote: () => Promise<void> } {
    const { t } = useTranslation(NOTE_NAMESPACES);
    const language = useLanguage();
    const formatters = useFormatters();
    const showToast = useToast();
    const clinicianName = useClinician().displayName;
    const noteText = formatEducationNote(summary, { clinicianName, language, t, formatters });

    async function copyNote(): Promise<void> {
        const isCopied = await setStringAsync(noteText).catch(() => false);
        showToast(
            isCopied
                ? { tone: 'success', message: t('note.copied') }
                : { tone: 'danger', message: t('note.copyFailed') },
        );
    }

    return { noteText, copyNote };
}
