// Lets the patient choose a language for this session, and a text size and calm setting that are kept for them.

import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { Switch } from '@/components/ui/fields/Switch';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { LANGUAGES } from '@/domain/languages';
import { buildPreferencesUpdate, type TPatientPreferences } from '@/domain/patientMode/preferences';
import { TEXT_SIZES } from '@/domain/tables/patientTables';
import { usePatientSession } from '@/hooks/patientMode/usePatientSession';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';

export function PreferencesButton(): ReactNode {
    const { t } = useTranslation(['patientMode', 'common', 'patients']);
    const { patientId, language, textSize, isCalmMode } = usePatientSession();
    const { mutate } = useRecordMutation(buildPreferencesUpdate);
    const { lockStore } = useServices();
    const onError = useErrorToast();
    const [isOpen, setIsOpen] = useState(false);

    function savePreferences(preferences: Partial<TPatientPreferences>): void {
        mutate({ patientId, preferences }, { onError });
    }

    return (
        <>
            <Button
                variant="secondary"
                size="sm"
                icon={Languages}
                label={t('preferences.button')}
                onPress={() => setIsOpen(true)}
                className="web:outline-gold"
            />
            {isOpen && (
                <Sheet
                    title={t('preferences.title')}
                    onClose={() => setIsOpen(false)}
                    footer={
                        <ActionBar>
                            <Button
                                label={t('common:actions.done')}
                                onPress={() => setIsOpen(false)}
                                className="min-w-36"
                            />
                        </ActionBar>
                    }
                >
                    <ChoiceGroup
                        variant="segmented"
                        label={t('preferences.language')}
                        options={LANGUAGES.map((value) => ({ value, label: t(`preferences.languageNames.${value}`) }))}
                        value={language}
                        onChange={(value) => void lockStore.setPatientModeLanguage(value).catch(onError)}
                    />
                    <ChoiceGroup
                        variant="segmented"
                        label={t('patients:fields.textSize')}
                        options={TEXT_SIZES.map((value) => ({ value, label: t(`patients:textSizes.${value}`) }))}
                        value={textSize}
                        onChange={(value) => savePreferences({ textSize: value })}
                    />
                    <Switch
                        label={t('patients:fields.isCalmMode')}
                        description={t('patients:hints.isCalmMode')}
                        value={isCalmMode}
                        onChange={(value) => savePreferences({ isCalmMode: value })}
                    />
                </Sheet>
            )}
        </>
    );
}
