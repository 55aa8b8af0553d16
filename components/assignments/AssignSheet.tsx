// Assigns several resources to a patient at once, with the patient's own disorders listed first.

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ResourceChecklist } from '@/components/assignments/ResourceChecklist';
import { EmptyLibrarySheet } from '@/components/profile/EmptyLibrarySheet';
import { FormDateField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { listAssignableResources } from '@/domain/assignments/assignableResources';
import { buildResourceAssignments } from '@/domain/assignments/patientAssignments';
import { listActiveDisorderIds } from '@/domain/patients/patientDisorders';
import { assignments } from '@/domain/tables/educationTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useToast } from '@/hooks/ui/useToast';

interface IAssignSheetProps {
    patientId: string;
    openResourceIds: string[];
    onClose: () => void;
}

export function AssignSheet({ patientId, openResourceIds, onClose }: IAssignSheetProps): ReactNode {
    const { t } = useTranslation('assignments');
    const showToast = useToast();
    const saveAssignment = useRecordSave(buildResourceAssignments);
    const entries = useRecordQuery(
        ['assignableResources', patientId],
        (records) => listAssignableResources(listActiveDisorderIds(patientId, records), records),
        { tables: ['disorders', 'resources', 'patientDisorders'] },
    );
    const form = useAppForm({
        schema: z.object({
            resourceIds: z.array(assignments.fields.resourceId).min(1, t('noneSelected')),
            dueDate: assignments.fields.dueDate,
        }),
        defaultValues: { resourceIds: [], dueDate: null },
    });
    const { field, fieldState } = useController({ control: form.control, name: 'resourceIds' });

    async function assignResources(values: { resourceIds: string[]; dueDate: string | null }): Promise<void> {
        const assignedCount = (await saveAssignment({ patientId, ...values })).length;
        const skippedCount = values.resourceIds.length - assignedCount;
        const sentences = [
            assignedCount > 0 && t('assigned', { count: assignedCount }),
            skippedCount > 0 && t('skipped', { count: skippedCount }),
        ];
        showToast({ message: sentences.filter(Boolean).join(' '), tone: skippedCount > 0 ? 'info' : 'success' });
    }

    if (entries.length === 0) {
        return <EmptyLibrarySheet title={t('assignTitle')} onClose={onClose} />;
    }
    return (
        <FormSheet
            title={t('assignTitle')}
            layout="fill"
            submitLabel={field.value.length > 0 ? t('assignCount', { count: field.value.length }) : t('assign')}
            form={form}
            onSubmit={assignResources}
            onClose={onClose}
        >
            <ResourceChecklist
                header={<FormDateField control={form.control} name="dueDate" label={t('dueDate')} isOptional />}
                errorMessage={fieldState.error?.message}
                entries={entries}
                selectedIds={field.value}
                assignedIds={openResourceIds}
                onChange={field.onChange}
            />
        </FormSheet>
    );
}
