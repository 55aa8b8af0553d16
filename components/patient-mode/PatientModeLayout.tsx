// The stack of Patient mode, in the language and text size of the patient whom the device is locked to.

import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PatientUiProvider } from '@/components/shell/PatientUiProvider';
import { PatientSessionContext, type IPatientSession } from '@/hooks/patientMode/usePatientSession';
import { useRecord } from '@/hooks/records/useRecord';
import { usePatientModeLock } from '@/hooks/session/usePatientModeLock';
import { useLanguage } from '@/hooks/ui/useLanguage';

export function PatientModeLayout(): ReactNode {
    const { patientMode } = usePatientModeLock();
    const patient = useRecord('patients', patientMode?.patientId);
    const clinicianLanguage = useLanguage();
    const isMotionReduced = useReducedMotion();
    const session = useMemo<IPatientSession | null>(
        () =>
            patientMode && {
                ...patientMode,
                firstName: patient?.firstName ?? null,
                language: patientMode.language ?? patient?.preferredLanguage ?? clinicianLanguage,
                textSize: patient?.textSize ?? 'standard',
                isCalmMode: patient?.isCalmMode ?? false,
            },
        [patientMode, patient, clinicianLanguage],
    );

    if (!session) {
        return null;
    }
    return (
        <PatientSessionContext value={session}>
            <PatientUiProvider language={session.language} textSize={session.textSize}>
                <View role="main" className="flex-1 bg-background">
                    <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
                        <Stack.Screen name="patient-mode/index" />
                    </Stack>
                </View>
            </PatientUiProvider>
        </PatientSessionContext>
    );
}
