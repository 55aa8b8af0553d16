// Creates or edits a resource of any format, with its translation.

import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { Notice } from '@/components/feedback/Notice';
import { DraftLineField, DraftParagraphField } from '@/components/resources/editor/DraftTextFields';
import { EditorContext } from '@/components/resources/editor/editorContext';
import { FormatFields, InstrumentField } from '@/components/resources/editor/FormatFields';
import { LanguageFields } from '@/components/resources/editor/LanguageFields';
import { FormChoiceGroup } from '@/components/ui/form/FormFields';
import { FormPage } from '@/components/ui/form/FormPage';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { RESOURCE_FORMAT_ICONS } from '@/components/ui/ResourceFormat';
import { findInstrument } from '@/domain/instruments/instruments';
import { getTranslationLanguage } from '@/domain/languages';
import { buildResourceSave, type IResourceSaveInput } from '@/domain/resources/draft/draftSave';
import { resourceDraftSchema } from '@/domain/resources/draft/draftValidation';
import {
    createResourceDraft,
    listAddedMediaUrls,
    toResourceDraft,
    type IResourceDraft,
} from '@/domain/resources/draft/resourceDraft';
import { RESOURCE_FORMATS } from '@/domain/resources/format';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useDiscardFile } from '@/hooks/media/useDiscardFile';
import { useIsCopyingPickedFile } from '@/hooks/media/useMediaPicker';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToast } from '@/hooks/ui/useToast';

export function ResourceEditor({ disorderId, original }: Omit<IResourceSaveInput, 'draft'>): ReactNode {
    const { t } = useTranslation(['resources', 'common']);
    const backHref = `/disorders/${disorderId}` as const;
    const goBack = useGoBack(backHref);
    const disorder = useRecord('disorders', disorderId);
    const clinicianLanguage = useLanguage();
    const save = useRecordMutation(buildResourceSave);
    const showToast = useToast();
    const discardFile = useDiscardFile();
    const isCopyingFile = useIsCopyingPickedFile();
    const [initialDraft] = useState(() =>
        original ? toResourceDraft(original) : createResourceDraft('quiz', clinicianLanguage),
    );
    const form = useAppForm({ schema: resourceDraftSchema, defaultValues: initialDraft });
    const { control, getValues, setValue, setFocus, clearErrors } = form;
    const [format, language, hasTranslation] = useWatch({ control, name: ['format', 'language', 'hasTranslation'] });
    const translationLanguage = hasTranslation ? getTranslationLanguage(language) : null;
    const context = useMemo(
        () => ({ control, getValues, setValue, setFocus, translationLanguage }),
        [control, getValues, setValue, setFocus, translationLanguage],
    );
    const formatOptions = RESOURCE_FORMATS.map((value) => ({
        value,
        label: t(`common:resourceFormats.${value}`),
        icon: RESOURCE_FORMAT_ICONS[value],
    }));
    const savedInstrument = findInstrument(initialDraft.instrumentId ?? '');

    // The errors of fields that these two values hide could not be corrected. The next save validates again.
    useEffect(() => clearErrors(), [clearErrors, format, hasTranslation]);

    const discardUnsavedFiles = useLatestCallback(() => {
        if (!save.isPending) {
            listAddedMediaUrls(getValues(), initialDraft).forEach(discardFile);
        }
    });
    useEffect(() => discardUnsavedFiles, [discardUnsavedFiles]);

    async function saveDraft(draft: IResourceDraft): Promise<boolean> {
        if (isCopyingFile) {
            showToast({ tone: 'info', message: t('fileCopying') });
            return false;
        }
        await save.mutateAsync({ disorderId, original, draft });
        goBack();
        return true;
    }

    return (
        <FormPage
            title={t(original ? 'editTitle' : 'newTitle')}
            subtitle={[original && t(`common:resourceFormats.${format}`), disorder?.name].filter(Boolean).join(' · ')}
            backHref={backHref}
            form={form}
            onSubmit={saveDraft}
        >
            <EditorContext value={context}>
                {original?.isComplete === false && <Notice tone="warning" message={t('incomplete')} />}
                {!original && (
                    <FormChoiceGroup
                        control={control}
                        name="format"
                        label={t('fields.format')}
                        variant="chips"
                        options={formatOptions}
                    />
                )}
                {format === 'questionnaire' && !original && <InstrumentField />}
                {savedInstrument && <LabeledValue label={t('fields.instrumentId')} value={savedInstrument.shortName} />}
                <DraftLineField
                    name="title"
                    label={t('fields.title')}
                    onNext={() => setFocus('description.original')}
                />
                <DraftParagraphField name="description" label={t('fields.description')} isOptional />
                <LanguageFields hasSavedTranslation={initialDraft.hasTranslation} />
                <FormatFields key={format} format={format} figures={original?.resource.figures ?? []} />
            </EditorContext>
        </FormPage>
    );
}
