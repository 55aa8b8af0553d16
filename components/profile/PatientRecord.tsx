// The body of a Profile: its header, then its sections in one column or, where they fit, two.

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppointmentsSection } from '@/components/appointments/AppointmentsSection';
import { AssessmentsSection } from '@/components/assessments/AssessmentsSection';
import { AssignmentsSection } from '@/components/assignments/AssignmentsSection';
import { DetailsSection } from '@/components/profile/DetailsSection';
import { DisordersSection } from '@/components/profile/DisordersSection';
import { HealthRecordSection } from '@/components/profile/HealthRecordSection';
import { HistorySection } from '@/components/profile/HistorySection';
import { PatientModeSection } from '@/components/profile/PatientModeSection';
import type { IPatientIdProps, IPatientProps } from '@/components/profile/profile.types';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { TreatmentPlanSection } from '@/components/profile/TreatmentPlanSection';
import { EnrollmentsSection } from '@/components/programmes/EnrollmentsSection';
import { PastRiskFlagsSection } from '@/components/questionnaires/PastRiskFlagsSection';
import { RiskFlagList } from '@/components/questionnaires/RiskFlagList';
import { ConflictList } from '@/components/sync/ConflictList';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { UnderstandingSection } from '@/components/teach-back/UnderstandingSection';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import { StaggeredMount } from '@/components/ui/StaggeredMount';

const MIN_COLUMN_WIDTH = 360;

const CareSections = memo(function CareSections({ patientId }: IPatientIdProps): ReactNode {
    return (
        <View className="gap-6">
            <StaggeredMount>
                <DisordersSection patientId={patientId} />
                <AssignmentsSection patientId={patientId} />
                <EnrollmentsSection patientId={patientId} />
                <AssessmentsSection patientId={patientId} />
                <PastRiskFlagsSection patientId={patientId} />
                <UnderstandingSection patientId={patientId} />
            </StaggeredMount>
        </View>
    );
});

function RecordSections({ patient }: IPatientProps): ReactNode {
    return (
        <View className="gap-6">
            <StaggeredMount>
                <AppointmentsSection patientId={patient.id} />
                <TreatmentPlanSection patientId={patient.id} />
                <HealthRecordSection patient={patient} />
                <DetailsSection patient={patient} />
                <PatientModeSection patient={patient} />
                <HistorySection patientId={patient.id} />
            </StaggeredMount>
        </View>
    );
}

export const PatientRecord = memo(function PatientRecord({ patient }: IPatientProps): ReactNode {
    return (
        <>
            <RiskFlagList patientId={patient.id} />
            <ProfileHeader patient={patient} />
            <RefusalNotice rootId={patient.id} />
            <ConflictList rootId={patient.id} />

            <WrappingColumns minColumnWidth={MIN_COLUMN_WIDTH} className="gap-6">
                <CareSections patientId={patient.id} />
                <RecordSections patient={patient} />
            </WrappingColumns>
        </>
    );
});
