// Reads the library's programmes.

import { listLiveItems, listProgrammes, type TProgramme, type TProgrammeItem } from '@/domain/programmes/programmes';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import type { IRecordScope } from '@/services/records/types';

const PROGRAMME_SCOPE: IRecordScope = { tables: ['programmes', 'resources', 'disorders'] };

export function useProgrammes(): TProgramme[] {
    return useRecordQuery(['programmes'], listProgrammes, PROGRAMME_SCOPE);
}

export function useProgramme(programmeId: string | null): TProgramme | undefined {
    return useProgrammes().find(({ id }) => id === programmeId);
}

export function useLiveItems(programme: TProgramme | undefined): TProgrammeItem[] {
    return useRecordQuery(
        ['programmeItems', programme?.items],
        (records) => (programme ? listLiveItems(programme, records) : []),
        PROGRAMME_SCOPE,
    );
}
