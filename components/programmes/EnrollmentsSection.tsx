// The programmes that a patient is on. It is left out while there is none to show or to start.

import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { EnrollmentRow } from '@/components/programmes/EnrollmentRow';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { FormDateField, FormSelectField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { Section } from '@/components/ui/Section';
import { listPatientEnrollments } from '@/domain/programmes/enrollments';
import { enrollments as enrollmentsTable } from '@/domain/tables/programmeTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useEnrollPatients } from '@/hooks/programmes/useEnrollPatients';
import { useProgrammes } from '@/hooks/programmes/useProgrammes';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useToday } from '@/hooks/ui/useNow';

const INITIAL_ENROLLMENT_COUNT = 3;

const startSchema = z.object(enrollmentsTable.fields).pick({ programmeId: true, startDate: true });

function StartProgrammeSheet({ patientId, onClose }: IPatientIdProps & { onClose: () => void }): ReactNode {
    const { t } = useTranslation('programmes');
    const programmes = useProgrammes();
    const enrollPatients = useEnrollPatients();
    const form = useAppForm({
        schema: startSchema,
        defaultValues: { programmeId: programmes.length === 1 ? programmes[0].id : null, startDate: useToday() },
    });
    return (
        <FormSheet
            title={t('assign.title')}
            submitLabel={t('assign.submit')}
            form={form}
            onSubmit={(values) => enrollPatients({ ...values, patientIds: [patientId] })}
            onClose={onClose}
        >
            <FormSelectField
                control={form.control}
                name="programmeId"
                label={t('assign.programme')}
                options={programmes.map(({ id, name }) => ({ value: id, label: name }))}
            />
            <FormDateField control={form.control} name="startDate" label={t('assign.startDate')} />
        </FormSheet>
    );
}

export function EnrollmentsSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('programmes');
    const router = useRouter();
    const programmeIds = useProgrammes().map(({ id }) => id);
    const [isStarting, setIsStarting] = useState(false);
    const enrollments = useRecordQuery(
        ['patientEnrollments', patientId],
        (records) => listPatientEnrollments(patientId, records),
        { rootId: patientId, tables: ['enrollments'] },
    );
    const startAction = { label: t('assign.title'), icon: Plus, onPress: (): void => setIsStarting(true) };

    if (enrollments.length === 0 && programmeIds.length === 0) {
        return null;
    }
    return (
        <Section title={t('title')} action={programmeIds.length > 0 ? startAction : undefined}>
            {enrollments.length === 0 ? (
                <EmptyNote message={t('description')} />
            ) : (
                <CappedList
                    items={enrollments}
                    initialCount={INITIAL_ENROLLMENT_COUNT}
                    container={ListCard}
                    renderItem={(enrollment) => (
                        <EnrollmentRow
                            key={enrollment.id}
                            title={enrollment.name}
                            enrollment={enrollment}
                            onPress={
                                programmeIds.includes(enrollment.programmeId)
                                    ? (): void => router.push(`/programmes/${enrollment.programmeId}`)
                                    : undefined
                            }
                        />
                    )}
                />
            )}
            {isStarting && <StartProgrammeSheet patientId={patientId} onClose={() => setIsStarting(false)} />}
        </Section>
    );
}
