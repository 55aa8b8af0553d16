// Assigns a programme to any number of patients in one step.

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { NoPatientsState } from '@/components/patients/NoPatientsState';
import { PatientSearchList } from '@/components/patients/PatientSearchList';
import { Checkbox } from '@/components/ui/fields/Checkbox';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { FormDateField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { MAX_ENROLLMENT_ASSIGNMENT_COUNT } from '@/domain/limits';
import type { IDirectoryEntry } from '@/domain/patients/directory';
import { countScheduledAssignments, type TProgramme } from '@/domain/programmes/programmes';
import { calendarDateField } from '@/domain/validation/fields';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useBirthDateText } from '@/hooks/patients/useBirthDateText';
import { usePatientDirectory } from '@/hooks/patients/usePatientDirectory';
import { useEnrollPatients } from '@/hooks/programmes/useEnrollPatients';
import { useLiveItems } from '@/hooks/programmes/useProgrammes';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useToday } from '@/hooks/ui/useNow';

export function AssignProgrammeSheet({
    programme,
    onClose,
}: {
    programme: TProgramme;
    onClose: () => void;
}): ReactNode {
    const { t } = useTranslation('programmes');
    const isNarrow = useLayoutSize() === 'narrow';
    const getBirthDateText = useBirthDateText();
    const enrollPatients = useEnrollPatients();
    const hasPatients = usePatientDirectory().length > 0;
    const maxPatientCount = Math.floor(
        MAX_ENROLLMENT_ASSIGNMENT_COUNT / countScheduledAssignments(useLiveItems(programme)),
    );
    const form = useAppForm({
        schema: z.object({
            startDate: calendarDateField,
            patientIds: z
                .array(z.string())
                .min(1, t('assign.noneSelected'))
                .max(maxPatientCount, t('assign.tooMany', { maxPatientCount })),
        }),
        defaultValues: { startDate: useToday(), patientIds: [] },
    });
    const { field, fieldState } = useController({ control: form.control, name: 'patientIds' });
    const selectedIds = new Set(field.value);

    function setSelection(entries: IDirectoryEntry[], isSelected: boolean): void {
        const nextIds = new Set(selectedIds);
        entries.forEach(({ patient }) => (isSelected ? nextIds.add(patient.id) : nextIds.delete(patient.id)));
        field.onChange([...nextIds]);
    }

    if (!hasPatients) {
        return (
            <Sheet title={t('assign.title')} onClose={onClose}>
                <NoPatientsState onNavigate={onClose} />
            </Sheet>
        );
    }
    const dateField = (
        <View className="px-4 pb-2">
            <FormDateField control={form.control} name="startDate" label={t('assign.startDate')} />
        </View>
    );
    return (
        <FormSheet
            title={t('assign.title')}
            description={isNarrow ? undefined : programme.name}
            layout="fill"
            submitLabel={
                selectedIds.size > 0 ? t('assign.submitCount', { count: selectedIds.size }) : t('assign.submit')
            }
            form={form}
            onSubmit={(values) => enrollPatients({ ...values, programmeId: programme.id })}
            onClose={onClose}
        >
            {!isNarrow && dateField}
            {fieldState.error && (
                <View className="px-4 pb-2">
                    <FieldError message={fieldState.error.message} />
                </View>
            )}
            <PatientSearchList
                // In large text, a pinned date field would leave the list no room.
                header={isNarrow ? dateField : undefined}
                renderToolbar={(entries) =>
                    entries.length > 1 && (
                        <Checkbox
                            label={t('assign.selectAll', { total: entries.length })}
                            value={entries.every(({ patient }) => selectedIds.has(patient.id))}
                            onChange={(isSelected) => setSelection(entries, isSelected)}
                        />
                    )
                }
                renderEntry={(entry) => (
                    <Checkbox
                        className="px-4"
                        label={entry.name}
                        description={getBirthDateText(entry.patient.dob)}
                        value={selectedIds.has(entry.patient.id)}
                        onChange={(isSelected) => setSelection([entry], isSelected)}
                    />
                )}
            />
        </FormSheet>
    );
}
