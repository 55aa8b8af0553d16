// A patient on Home: their disorders, progress, next appointment and anything that needs attention.

import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPatientHref } from '@/components/patients/patientHref';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { selectUpcoming } from '@/domain/appointments/schedule';
import type { IPatientSummary } from '@/domain/home/patientSummary';
import type { IDirectoryEntry } from '@/domain/patients/directory';
import type { TRecord } from '@/domain/tables';
import { useOutcomeMarks } from '@/hooks/assessments/useAssessments';
import { useNeedsTeachingAgain, usePatientSummary } from '@/hooks/home/useHome';
import { useAppointmentText } from '@/hooks/patients/useAppointmentText';
import { useRecord } from '@/hooks/records/useRecord';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useNow } from '@/hooks/ui/useNow';

function DisorderChip({ disorderId }: { disorderId: string }): ReactNode {
    const disorder = useRecord('disorders', disorderId);
    return disorder && <Chip label={disorder.name} />;
}

function PatientLabels({ patientId, summary }: { patientId: string; summary: IPatientSummary }): ReactNode {
    const { t } = useTranslation('home');
    const { hasOpenFlag, worsenedScaleNames } = useOutcomeMarks(patientId);
    const needsTeachingAgain = useNeedsTeachingAgain(patientId);
    const hasMarks = hasOpenFlag || worsenedScaleNames.length > 0 || summary.overdueCount > 0 || needsTeachingAgain;
    if (!hasMarks && summary.disorderIds.length === 0) {
        return null;
    }
    return (
        <View className="flex-row flex-wrap gap-1.5">
            {hasOpenFlag && <Badge tone="danger" icon={Flag} label={t('marks.riskFlag')} />}
            {worsenedScaleNames.map((name) => (
                <Badge key={name} tone="warning" icon={TrendingUp} label={t('marks.worsened', { name })} />
            ))}
            {summary.overdueCount > 0 && <Badge tone="warning" icon={Clock} label={t('marks.overdue')} />}
            {needsTeachingAgain && (
                <Badge tone="accent" icon={MessageCircleQuestionMark} label={t('marks.teachAgain')} />
            )}
            {summary.disorderIds.map((disorderId) => (
                <DisorderChip key={disorderId} disorderId={disorderId} />
            ))}
        </View>
    );
}

function AssignmentProgress({ summary }: { summary: IPatientSummary }): ReactNode {
    const { t } = useTranslation('home');
    const { activeCount, completedCount } = summary;
    const totalCount = activeCount + completedCount;
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText variant="small" tone="muted">
                {totalCount === 0
                    ? t('noAssignments')
                    : `${t('active', { count: activeCount })} · ${t('completed', { count: completedCount })}`}
            </AppText>
            {totalCount > 0 && (
                <ProgressBar label={t('progress')} value={completedCount} max={totalCount} className="w-1/3" />
            )}
        </View>
    );
}

function NextAppointment({ appointment }: { appointment: TRecord<'appointments'> }): ReactNode {
    const { t } = useTranslation('home');
    const { startText } = useAppointmentText(appointment);
    return (
        <View className="flex-row items-center gap-1.5">
            <Icon icon={CalendarDays} size={14} />
            <AppText variant="small" tone="muted" className="flex-1">
                {t('nextAppointment', { dateTime: startText })}
            </AppText>
        </View>
    );
}

interface IPatientCardProps {
    entry: IDirectoryEntry;
    onStartPatientMode: (patientId: string) => void;
}

export const PatientCard = memo(function PatientCard({ entry, onStartPatientMode }: IPatientCardProps): ReactNode {
    const { t } = useTranslation('home');
    const router = useRouter();
    const { patient, name } = entry;
    const summary = usePatientSummary(patient.id);
    const isNarrow = useLayoutSize() === 'narrow';
    const nextAppointment = selectUpcoming(summary.appointments, useNow()).at(0);
    return (
        <View className="px-4 pb-2">
            <Card className="gap-2.5 py-3.5" onPress={() => router.push(getPatientHref(patient.id))}>
                <View className="flex-row items-center gap-3 pr-10">
                    {!isNarrow && <Avatar name={name} />}
                    <View className="flex-1 gap-0.5">
                        <AppText variant="strong">{name}</AppText>
                        {nextAppointment && <NextAppointment appointment={nextAppointment} />}
                    </View>
                </View>
                <PatientLabels patientId={patient.id} summary={summary} />
                <AssignmentProgress summary={summary} />
            </Card>
            {/* A sibling of the card, since controls must not nest. */}
            <IconButton
                icon={TabletSmartphone}
                color="accent"
                label={t('startPatientMode', { name })}
                onPress={() => onStartPatientMode(patient.id)}
                className="absolute top-3.5 right-6"
            />
        </View>
    );
});
