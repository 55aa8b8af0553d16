// The calm message that a patient sees after a flagged answer, with the clinic's crisis contact.

import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CLINIC_SETTINGS_ID } from '@/domain/tables/accountTables';
import { useOpenRiskFlags } from '@/hooks/assessments/useAssessments';
import { useRecord } from '@/hooks/records/useRecord';
import { usePatientModeLock } from '@/hooks/session/usePatientModeLock';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function CrisisMessage(): ReactNode {
    const { t } = useTranslation('questionnaires');
    const crisisContact = useRecord('clinicSettings', CLINIC_SETTINGS_ID)?.crisisContact;
    const isNarrow = useLayoutSize() === 'narrow';
    useAnnouncement(t('crisis.title'));
    return (
        <View role="status" className="gap-2 rounded-2xl bg-accent-soft p-4">
            <View className="flex-row items-center gap-3">
                {!isNarrow && <Icon icon={HeartHandshake} color="accent" size={26} />}
                <AppText variant="heading" className="flex-1 text-accent-soft-foreground">
                    {t('crisis.title')}
                </AppText>
            </View>
            <AppText>{t('crisis.message')}</AppText>
            {crisisContact ? <AppText variant="strong">{t('crisis.contact', { crisisContact })}</AppText> : null}
            <AppText>{t('crisis.emergency')}</AppText>
        </View>
    );
}

/** Keeps the message on Patient mode's task list for as long as the patient has an open flag. */
export function OpenFlagCrisisMessage(): ReactNode {
    const { patientMode } = usePatientModeLock();
    const flags = useOpenRiskFlags(patientMode?.patientId);
    return patientMode && flags.length > 0 && <CrisisMessage />;
}
