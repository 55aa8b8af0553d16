// The open flags of one patient, or of every patient. None is ever collapsed or dismissed without an action.

import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPatientHref } from '@/components/patients/patientHref';
import { RiskFlagActionSheet } from '@/components/questionnaires/RiskFlagActionSheet';
import { RiskFlagSummary } from '@/components/questionnaires/RiskFlagSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { TRiskFlag } from '@/domain/instruments/riskFlags';
import { formatPatientName } from '@/domain/patients/name';
import { useOpenRiskFlags } from '@/hooks/assessments/useAssessments';
import { usePatient } from '@/hooks/patients/usePatient';

interface IRiskFlagCardProps {
    flags: TRiskFlag[];
    hasProfileLink: boolean;
    onRecord: (flags: TRiskFlag[]) => void;
}

function RiskFlagCard({ flags, hasProfileLink, onRecord }: IRiskFlagCardProps): ReactNode {
    const { t } = useTranslation('questionnaires');
    const router = useRouter();
    const { patientId } = flags[0];
    const patient = usePatient(patientId);
    return (
        <Card role="alert" className="border-2 border-danger bg-danger-soft">
            <View className="flex-row items-center gap-2">
                <Icon icon={Flag} color="danger" />
                <AppText variant="heading" headingLevel={2} className="flex-1 text-danger-soft-foreground">
                    {t('flags.title', { name: patient && formatPatientName(patient) })}
                </AppText>
            </View>
            {flags.map((flag) => (
                <RiskFlagSummary key={flag.id} flag={flag} />
            ))}
            <View className="flex-row flex-wrap gap-2">
                <Button variant="danger" size="sm" label={t('flags.record')} onPress={() => onRecord(flags)} />
                {hasProfileLink && (
                    <Button
                        variant="outline"
                        size="sm"
                        label={t('flags.openProfile')}
                        onPress={() => router.push(getPatientHref(patientId))}
                    />
                )}
            </View>
        </Card>
    );
}

export function RiskFlagList({ patientId }: { patientId?: string }): ReactNode {
    const flags = useOpenRiskFlags(patientId);
    // Fixed when the sheet opens, so that a flag which syncs meanwhile is not closed unseen.
    const [selectedFlags, setSelectedFlags] = useState<TRiskFlag[] | null>(null);
    const flaggedPatientIds = [...new Set(flags.map((flag) => flag.patientId))];
    return (
        <>
            {flaggedPatientIds.map((id) => (
                <RiskFlagCard
                    key={id}
                    flags={flags.filter((flag) => flag.patientId === id)}
                    hasProfileLink={patientId === undefined}
                    onRecord={setSelectedFlags}
                />
            ))}
            {selectedFlags && <RiskFlagActionSheet flags={selectedFlags} onClose={() => setSelectedFlags(null)} />}
        </>
    );
}
