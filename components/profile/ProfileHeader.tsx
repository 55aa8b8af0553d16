// Who the patient is, their allergies, and the Profile's main action.

import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IPatientProps } from '@/components/profile/profile.types';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { AppText, getTitleVariant } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { formatPatientName } from '@/domain/patients/name';
import { useStartPatientMode } from '@/hooks/patientMode/useStartPatientMode';
import { useBirthDateText } from '@/hooks/patients/useBirthDateText';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

/** With less room beside it, the button wraps under the text. */
const MIN_TEXT_WIDTH = 288;

export function ProfileHeader({ patient }: IPatientProps): ReactNode {
    const { t } = useTranslation('patients');
    const getBirthDateText = useBirthDateText();
    const startPatientMode = useStartPatientMode();
    const handleStart = useCallback(() => startPatientMode(patient.id), [startPatientMode, patient.id]);
    const isNarrow = useLayoutSize() === 'narrow';
    const name = formatPatientName(patient);
    const allergies = patient.allergies.trim();
    return (
        <Card className="flex-row flex-wrap items-center gap-4">
            <View
                className="max-w-full shrink grow-[100] gap-3"
                style={{ flexBasis: scaleWidthWithText(MIN_TEXT_WIDTH) }}
            >
                <View className="flex-row items-center gap-4">
                    {!isNarrow && <Avatar name={name} size="lg" />}
                    <View className="flex-1 gap-0.5">
                        <AppText variant={getTitleVariant(name)} headingLevel={2}>
                            {name}
                        </AppText>
                        <AppText variant="small" tone="muted">
                            {getBirthDateText(patient.dob)}
                        </AppText>
                    </View>
                </View>
                <View className="flex-row flex-wrap gap-2">
                    {allergies ? (
                        <Badge tone="warning" icon={TriangleAlert} label={t('header.allergies', { allergies })} />
                    ) : (
                        <Badge label={t('header.noAllergies')} />
                    )}
                    <SyncStateIcon rootId={patient.id} hasLabel />
                </View>
            </View>
            <Button icon={TabletSmartphone} label={t('startPatientMode')} className="grow" onPress={handleStart} />
        </Card>
    );
}
