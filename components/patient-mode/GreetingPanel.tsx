// The top of Patient mode: the greeting, what is left to do, the patient's settings and the exit.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExitPatientModeButton } from '@/components/lock/ExitPatientModeButton';
import { PreferencesButton } from '@/components/patient-mode/PreferencesButton';
import { ProgressSprig } from '@/components/patient-mode/ProgressSprig';
import { AppText, getTitleVariant } from '@/components/ui/AppText';
import { buildVisitEnd } from '@/domain/teachBack/visits';
import { usePatientSession } from '@/hooks/patientMode/usePatientSession';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

const MAX_GREETING_LINE_COUNT = 4;

export function GreetingPanel({ openCount, completedCount }: { openCount: number; completedCount: number }): ReactNode {
    const { t } = useTranslation('patientMode');
    const { visitId, firstName } = usePatientSession();
    const endVisit = useRecordSave(buildVisitEnd);
    const isNarrow = useLayoutSize() === 'narrow';
    const hasLongName = getTitleVariant(firstName ?? '') === 'heading';
    return (
        <View className="rounded-br-[48px] bg-brand px-safe">
            <View className="w-full max-w-3xl gap-4 self-center px-4 pt-3">
                <View className="flex-row flex-wrap justify-between gap-2">
                    <PreferencesButton />
                    <ExitPatientModeButton onExit={() => endVisit(visitId)} />
                </View>
                <View className="flex-row items-end gap-2 pr-2">
                    <View className="flex-1 gap-1 py-6">
                        <AppText
                            variant={hasLongName ? 'title' : 'display'}
                            headingLevel={1}
                            numberOfLines={MAX_GREETING_LINE_COUNT}
                            className="text-brand-foreground"
                        >
                            {firstName ? t('greeting', { name: firstName }) : t('greetingWithoutName')}
                        </AppText>
                        <AppText variant="large" className="text-brand-muted">
                            {openCount > 0 ? t('remaining', { count: openCount }) : t('nothingRemaining')}
                        </AppText>
                    </View>
                    {!isNarrow && (
                        <ProgressSprig completedFraction={completedCount / Math.max(1, openCount + completedCount)} />
                    )}
                </View>
            </View>
        </View>
    );
}
