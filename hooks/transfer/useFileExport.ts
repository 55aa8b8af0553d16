// Builds a file from the device's own records and shares it. This works offline.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { IRecordReader } from '@/domain/records';
import type { TStorageTier } from '@/domain/tables/defineTable';
import { useToast } from '@/hooks/ui/useToast';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { shareText } from '@/native/fileSharing';
import type { IFileDescription } from '@/services/files/types';

interface IExportedFile extends IFileDescription {
    text: string;
}

export type TFileExport<TInput> = UseMutationResult<void, Error, TInput>;

/** Refuses while the device lacks part of `tier`, since the file would be incomplete. A toast reports a failure. */
export function useFileExport<TInput = void>(
    tier: TStorageTier,
    buildFile: (records: IRecordReader, input: TInput) => IExportedFile | Promise<IExportedFile>,
): TFileExport<TInput> {
    const { t } = useTranslation('transfer');
    const { store, syncEngine } = useClinicianServices();
    const showToast = useToast();

    return useMutation({
        mutationFn: async (input: TInput) => {
            await syncEngine.waitForFirstPull();
            await store.waitUntilLoaded();
            if (!store.isTierComplete(tier)) {
                showToast({ tone: 'danger', message: t('export.incomplete') });
                return;
            }
            const { text, ...description } = await buildFile(store, input);
            await shareText(text, description);
        },
        onError: () => showToast({ tone: 'danger', message: t('export.failed') }),
        gcTime: 0,
    });
}
