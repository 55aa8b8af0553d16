// A programme's schedule and the patients who are on it.

import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordPage } from '@/components/disorders/LibraryStates';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { getPatientHref } from '@/components/patients/patientHref';
import { AssignProgrammeSheet } from '@/components/programmes/AssignProgrammeSheet';
import { EnrollmentRow } from '@/components/programmes/EnrollmentRow';
import { ConflictList } from '@/components/sync/ConflictList';
import { Button } from '@/components/ui/Button';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Page } from '@/components/ui/layout/Page';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { Section } from '@/components/ui/Section';
import { formatPatientName } from '@/domain/patients/name';
import { listProgrammeEnrollments, type TEnrollment } from '@/domain/programmes/enrollments';
import { buildProgrammeDeletion, type TProgramme, type TProgrammeItem } from '@/domain/programmes/programmes';
import { getResourceFormat } from '@/domain/resources/format';
import { usePatient } from '@/hooks/patients/usePatient';
import { useLiveItems, useProgramme } from '@/hooks/programmes/useProgrammes';
import { useProgrammeSizeText } from '@/hooks/programmes/useProgrammeSizeText';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useGoBack } from '@/hooks/ui/useGoBack';

function ScheduleRow({ resourceId, dueAfterDays, repeatEveryDays, occurrenceCount }: TProgrammeItem): ReactNode {
    const { t } = useTranslation('programmes');
    const resource = useRecord('resources', resourceId);
    const dueText = dueAfterDays === 0 ? t('schedule.dueAtStart') : t('schedule.dueAfter', { count: dueAfterDays });
    const repeatText =
        repeatEveryDays !== null &&
        occurrenceCount > 1 &&
        t('schedule.repeat', { count: repeatEveryDays, occurrenceCount });
    return (
        resource && (
            <ListRow
                title={resource.title}
                titleLanguage={resource.language}
                subtitle={repeatText ? `${dueText} · ${repeatText}` : dueText}
                leading={<ResourceFormatIcon format={getResourceFormat(resource)} />}
            />
        )
    );
}

function EnrolledPatientRow({ enrollment }: { enrollment: TEnrollment }): ReactNode {
    const router = useRouter();
    const patient = usePatient(enrollment.patientId);
    return (
        patient && (
            <EnrollmentRow
                title={formatPatientName(patient)}
                enrollment={enrollment}
                onPress={() => router.push(getPatientHref(patient.id))}
            />
        )
    );
}

function ProgrammeMenu({ programme }: { programme: TProgramme }): ReactNode {
    const { t } = useTranslation(['programmes', 'common']);
    const router = useRouter();
    const confirm = useConfirm();
    const goBack = useGoBack('/programmes');
    const saveDeletion = useUndoableSave(buildProgrammeDeletion);

    async function deleteProgramme(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('deletion.title'),
            message: t('deletion.message'),
            confirmLabel: t('common:actions.delete'),
            isDestructive: true,
        });
        if (isConfirmed && (await saveDeletion(programme, t('deletion.done')))) {
            goBack();
        }
    }

    return (
        <ActionMenu
            title={programme.name}
            actions={[
                { label: t('edit'), icon: Pencil, onPress: () => router.push(`/programmes/${programme.id}/edit`) },
                {
                    label: t('common:actions.delete'),
                    icon: Trash,
                    isDestructive: true,
                    onPress: () => void deleteProgramme(),
                },
            ]}
        />
    );
}

function ProgrammePage({ programme }: { programme: TProgramme }): ReactNode {
    const { t } = useTranslation('programmes');
    const [isAssigning, setIsAssigning] = useState(false);
    const items = useLiveItems(programme);
    const enrollments = useRecordQuery(
        ['programmeEnrollments', programme.id],
        (records) => listProgrammeEnrollments(programme.id, records),
        { tables: ['enrollments', 'patients'] },
    );
    return (
        <Page
            title={programme.name}
            subtitle={useProgrammeSizeText(programme)}
            backHref="/programmes"
            actions={<ProgrammeMenu programme={programme} />}
            footer={
                <ActionBar>
                    <Button icon={Users} label={t('assign.open')} onPress={() => setIsAssigning(true)} />
                </ActionBar>
            }
        >
            <ConflictList rootId={programme.id} />
            <Section title={t('schedule.title')}>
                <ListCard>
                    {items.map((item, index) => (
                        <ScheduleRow key={`${index} ${item.resourceId}`} {...item} />
                    ))}
                </ListCard>
            </Section>
            <Section title={t('patients')}>
                {enrollments.length === 0 ? (
                    <EmptyNote message={t('noPatients')} />
                ) : (
                    <CappedList
                        items={enrollments}
                        container={ListCard}
                        renderItem={(enrollment) => <EnrolledPatientRow key={enrollment.id} enrollment={enrollment} />}
                    />
                )}
            </Section>
            {isAssigning && <AssignProgrammeSheet programme={programme} onClose={() => setIsAssigning(false)} />}
        </Page>
    );
}

export function ProgrammeScreen(): ReactNode {
    const { t } = useTranslation('programmes');
    const programme = useProgramme(useLocalSearchParams<{ programmeId: string }>().programmeId);
    return programme ? <ProgrammePage programme={programme} /> : <MissingRecordPage title={t('title')} />;
}
