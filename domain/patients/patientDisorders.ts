// A patient's disorders: listing, resolving, and removing one that was assigned by mistake.

import { buildHistoryCorrections } from '@/domain/history';
import { buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { compareAscending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export interface IPatientDisorder {
    link: TRecord<'patientDisorders'>;
    /** Deleted when the clinician removed it from the library after the link was resolved. */
    disorder: TRecord<'disorders'>;
}

/** Lists active disorders before resolved ones, each in the order of assignment. */
export function listPatientDisorders(patientId: string, records: IRecordReader): IPatientDisorder[] {
    return records
        .listByRoot('patientDisorders', patientId)
        .sort(compareAscending((link) => `${link.status} ${link.assignedAt}`))
        .flatMap((link) => {
            const disorder = records.getRecord('disorders', link.disorderId);
            return disorder ? [{ link, disorder }] : [];
        });
}

export function listActiveDisorderIds(patientId: string, records: IRecordReader): string[] {
    const disorderIds = records
        .listByRoot('patientDisorders', patientId)
        .filter((link) => link.status === 'active')
        .sort(compareAscending((link) => link.assignedAt))
        .map((link) => link.disorderId);
    return [...new Set(disorderIds)];
}

export function buildDisorderResolution(link: TRecord<'patientDisorders'>): IChange[] {
    return [buildUpdate('patientDisorders', link, { status: 'resolved' })];
}

export function buildDisorderLinkRemoval(link: TRecord<'patientDisorders'>, context: IChangeContext): IChange[] {
    return [
        buildUpdate('patientDisorders', link, { deleted: true }),
        ...buildHistoryCorrections({ patientId: link.patientId, sourceId: link.id, enteredInError: true }, context),
    ];
}
