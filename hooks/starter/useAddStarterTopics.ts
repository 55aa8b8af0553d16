// Adds starter topics to the clinician's library, and reports the outcome in a toast.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { buildStarterCopy } from '@/domain/starter/starterCopy';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useStarterErrorMessage } from '@/hooks/starter/useStarterErrorMessage';
import { useClinicianLanguage } from '@/hooks/ui/useClinicianLanguage';
import { useToast } from '@/hooks/ui/useToast';
import { useServices } from '@/hooks/useServices';
import { copyStarterVideos, fetchStarterTopic } from '@/services/api/starterApi';

/** The mutation takes the topics' slugs. It saves the records last, so a failed request adds nothing. */
export function useAddStarterTopics(): UseMutationResult<void, Error, string[]> {
    const { t } = useTranslation('starter');
    const { http } = useServices();
    const language = useClinicianLanguage();
    const saveCopy = useRecordSave(buildStarterCopy);
    const showToast = useToast();
    const getErrorMessage = useStarterErrorMessage();

    return useMutation({
        mutationFn: async (slugs: string[]) => {
            const topics = await Promise.all(slugs.map((slug) => fetchStarterTopic(http, slug)));
            const videos = topics.flatMap((topic) => topic.videos);
            await copyStarterVideos(http, videos);
            await saveCopy({ topics, language });
        },
        onSuccess: (_data, slugs) => showToast({ message: t('addedToast', { count: slugs.length }) }),
        onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
    });
}
