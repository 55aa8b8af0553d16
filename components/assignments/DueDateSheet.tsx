// Changes or clears an assignment's due date.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { buildDueDateUpdate, type IAssignedResource } from '@/domain/assignments/patientAssignments';
import { assignments } from '@/domain/tables/educationTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';

const dueDateSchema = z.object({ dueDate: assignments.fields.dueDate });

export function DueDateSheet({
    assignment,
    resource,
    onClose,
}: IAssignedResource & { onClose: () => void }): ReactNode {
    const { t } = useTranslation('assignments');
    const form = useAppForm({ schema: dueDateSchema, defaultValues: assignment });
    const saveDueDate = useRecordSave(buildDueDateUpdate);
    return (
        <FormSheet
            title={t('changeDueDate')}
            description={resource.title}
            form={form}
            onSubmit={({ dueDate }) => saveDueDate({ original: assignment, dueDate })}
            onClose={onClose}
        >
            <FormDateField control={form.control} name="dueDate" label={t('dueDate')} isOptional />
        </FormSheet>
    );
}
