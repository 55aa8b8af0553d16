// Creates, edits or deletes a disorder.

import { useLocalSearchParams, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DESCRIPTION_FIELDS } from '@/components/disorders/DisorderAbout';
import { CategorySuggestions, CodeSuggestions } from '@/components/disorders/DisorderSuggestions';
import { MissingRecordPage } from '@/components/disorders/LibraryStates';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { FormTagField, FormTextField } from '@/components/ui/form/FormFields';
import { FormPage } from '@/components/ui/form/FormPage';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import {
    buildDisorderSave,
    disorderFormSchema,
    type TDisorderFormInput,
    type TDisorderFormValues,
} from '@/domain/disorders/disorderChanges';
import { getTranslationLanguage } from '@/domain/languages';
import type { TRecord } from '@/domain/tables';
import { useDisorder } from '@/hooks/disorders/useDisorder';
import { useAssignedPatientCount, useUsedLabels } from '@/hooks/disorders/useLibrary';
import { useDeleteDisorder } from '@/hooks/disorders/useLibraryDeletion';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useFirstDefinedValue } from '@/hooks/forms/useFirstDefinedValue';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useLanguage } from '@/hooks/ui/useLanguage';

const BLANK_VALUES: TDisorderFormInput = {
    name: '',
    category: '',
    symptomTags: [],
    causes: '',
    symptoms: '',
    treatment: '',
    code: null,
    translatedName: null,
};

function toFormValues(disorder: TRecord<'disorders'>): TDisorderFormInput {
    const { name, category, symptomTags, causes, symptoms, treatment, code, language, translations } = disorder;
    const translatedName = translations[getTranslationLanguage(language)]?.name ?? null;
    return { name, category, symptomTags, causes, symptoms, treatment, code, translatedName };
}

function DeleteDisorderButton({
    disorder,
    onDeleted,
}: {
    disorder: TRecord<'disorders'>;
    onDeleted: () => void;
}): ReactNode {
    const { t } = useTranslation('disorders');
    const deleteDisorder = useDeleteDisorder();
    const patientCount = useAssignedPatientCount(disorder.id);
    const [isBlocked, setIsBlocked] = useState(false);

    async function handlePress(): Promise<void> {
        const outcome = await deleteDisorder(disorder);
        setIsBlocked(outcome === 'blocked');
        if (outcome === 'deleted') {
            onDeleted();
        }
    }

    return (
        <View className="gap-3 border-t border-border pt-5">
            {isBlocked && patientCount > 0 && (
                <Notice
                    tone="danger"
                    title={t('deletion.blockedTitle', { count: patientCount })}
                    message={t('deletion.blockedMessage')}
                />
            )}
            <Button
                variant="danger-soft"
                icon={Trash}
                label={t('deletion.action')}
                onPress={handlePress}
                className="self-start"
            />
        </View>
    );
}

function DisorderEditor({ original }: { original: TRecord<'disorders'> | null }): ReactNode {
    const { t } = useTranslation('disorders');
    const router = useRouter();
    const backHref = original ? (`/disorders/${original.id}` as const) : '/disorders';
    const goBack = useGoBack(backHref);
    const clinicianLanguage = useLanguage();
    const language = original?.language ?? clinicianLanguage;
    const usedTags = useUsedLabels('symptom');
    const saveDisorderRecord = useRecordSave(buildDisorderSave);
    const form = useAppForm({
        schema: disorderFormSchema,
        defaultValues: original ? toFormValues(original) : BLANK_VALUES,
    });
    const { control } = form;

    async function saveDisorder(values: TDisorderFormValues): Promise<void> {
        const [change] = await saveDisorderRecord({ original, values, language });
        if (original) {
            goBack();
        } else {
            router.replace(`/disorders/${change.id}`);
        }
    }

    function returnToList(): void {
        form.reset();
        router.dismissTo('/disorders');
    }

    return (
        <FormPage
            title={t(original ? 'editor.editTitle' : 'editor.newTitle')}
            backHref={backHref}
            form={form}
            onSubmit={saveDisorder}
        >
            <WrappingColumns minColumnWidth={280} className="gap-y-5">
                <FormTextField control={control} name="name" label={t('fields.name')} autoFocus={!original} />
                <FormTextField
                    control={control}
                    name="translatedName"
                    label={t(`fields.translatedName.${getTranslationLanguage(language)}`)}
                    hint={t('editor.translatedNameHint')}
                    isNullable
                    isOptional
                />
            </WrappingColumns>
            <View className="gap-2">
                <FormTextField
                    control={control}
                    name="category"
                    label={t('fields.category')}
                    hint={t('editor.categoryHint')}
                />
                <CategorySuggestions form={form} />
            </View>
            <View className="gap-3">
                <FormTextField
                    control={control}
                    name="code"
                    label={t('fields.code')}
                    hint={t('editor.codeHint')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    inputClassName="w-48"
                    isNullable
                    isOptional
                />
                <CodeSuggestions form={form} />
            </View>
            <FormTagField
                control={control}
                name="symptomTags"
                label={t('fields.symptomTags')}
                hint={t('editor.tagsHint')}
                suggestions={usedTags}
                isOptional
            />
            {DESCRIPTION_FIELDS.map((name) => (
                <FormTextField
                    key={name}
                    control={control}
                    name={name}
                    label={t(`fields.${name}`)}
                    multiline
                    isOptional
                />
            ))}
            {original && <DeleteDisorderButton disorder={original} onDeleted={returnToList} />}
        </FormPage>
    );
}

export function NewDisorderScreen(): ReactNode {
    return <DisorderEditor original={null} />;
}

export function EditDisorderScreen(): ReactNode {
    const { t } = useTranslation('disorders');
    const { disorderId } = useLocalSearchParams<{ disorderId: string }>();
    const original = useFirstDefinedValue(useDisorder(disorderId));
    return original ? <DisorderEditor original={original} /> : <MissingRecordPage title={t('editor.editTitle')} />;
}
