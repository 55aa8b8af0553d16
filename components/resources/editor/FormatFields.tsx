// The editor's fields that depend on the resource's format.

import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MediaField } from '@/components/media/MediaField';
import { ArticleField } from '@/components/resources/editor/ArticleField';
import { useEditorContext } from '@/components/resources/editor/editorContext';
import { ItemList } from '@/components/resources/editor/ItemList';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { FormNumberField, FormSwitch, FormTextField } from '@/components/ui/form/FormFields';
import { Section } from '@/components/ui/Section';
import { findInstrument, getInstrumentText, listInstruments } from '@/domain/instruments/instruments';
import { getTranslationLanguage } from '@/domain/languages';
import type { TMediaFileKind } from '@/domain/media/mediaFile';
import type { TTextVersion } from '@/domain/resources/draft/resourceDraft';
import type { TResourceFormat } from '@/domain/resources/format';
import type { TFields } from '@/domain/tables';
import { useLanguage } from '@/hooks/ui/useLanguage';

interface IFormatFieldsProps {
    format: TResourceFormat;
    figures: TFields<'resources'>['figures'];
}

function isInstrumentTitle(title: string): boolean {
    return listInstruments().some(({ text }) => Object.values(text).some((version) => version.title === title));
}

/** Choosing an instrument also fills in the title, unless the clinician has typed one. */
export function InstrumentField(): ReactNode {
    const { t } = useTranslation('resources');
    const clinicianLanguage = useLanguage();
    const { control, getValues, setValue } = useEditorContext();
    const { field, fieldState } = useController({ control, name: 'instrumentId' });
    const options = listInstruments().map((instrument) => {
        const { id, shortName, itemCount } = instrument;
        const [firstItem] = getInstrumentText(instrument, clinicianLanguage).items;
        return { value: id, label: shortName, description: t('instrumentSummary', { itemCount, firstItem }) };
    });

    function selectInstrument(instrumentId: string): void {
        field.onChange(instrumentId);
        const { title, language } = getValues();
        const instrument = findInstrument(instrumentId);
        if (instrument && (title.original === '' || isInstrumentTitle(title.original))) {
            setValue('title.original', getInstrumentText(instrument, language).title, { shouldValidate: true });
            setValue('title.translation', getInstrumentText(instrument, getTranslationLanguage(language)).title, {
                shouldValidate: true,
            });
            setValue('hasTranslation', true);
        }
    }

    return (
        <ChoiceGroup
            label={t('fields.instrumentId')}
            options={options}
            value={field.value}
            onChange={selectInstrument}
            error={fieldState.error?.message}
        />
    );
}

function DraftMediaField({ kind, version }: { kind: TMediaFileKind; version: TTextVersion }): ReactNode {
    const { control } = useEditorContext();
    const { field, fieldState } = useController({ control, name: `${kind}.${version}` });
    return (
        <MediaField
            kind={kind}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            isOptional={version === 'translation'}
        />
    );
}

function MediaFields({ kind }: { kind: TMediaFileKind }): ReactNode {
    const { t } = useTranslation('resources');
    const { translationLanguage } = useEditorContext();
    return (
        <>
            <DraftMediaField kind={kind} version="original" />
            {translationLanguage !== null && (
                <Section title={t(`translation.placeholder.${translationLanguage}`)}>
                    <DraftMediaField kind={kind} version="translation" />
                </Section>
            )}
        </>
    );
}

export function FormatFields({ format, figures }: IFormatFieldsProps): ReactNode {
    const { t } = useTranslation('resources');
    const { control, translationLanguage } = useEditorContext();
    const sourceFields = (
        <>
            <FormSwitch
                control={control}
                name="isGuideline"
                label={t('fields.isGuideline')}
                description={t('guidelineHint')}
            />
            <FormTextField
                control={control}
                name="sourceNote"
                label={t('fields.sourceNote')}
                hint={t('sourceNoteHint')}
                inputClassName="min-h-18!"
                multiline
                isNullable
                isOptional
            />
        </>
    );

    switch (format) {
        case 'quiz':
        case 'exercise':
            return (
                <>
                    <ItemList name={format === 'quiz' ? 'questions' : 'steps'} />
                    <FormNumberField
                        control={control}
                        name="passMarkPct"
                        label={t('fields.passMarkPct')}
                        hint={t(`passMarkHint.${format}`)}
                        unit="%"
                        className="max-w-sm"
                    />
                </>
            );
        case 'questionnaire':
            return null;
        case 'video':
            return <MediaFields kind="video" />;
        case 'pdf':
            return (
                <>
                    <MediaFields kind="pdf" />
                    {sourceFields}
                </>
            );
        case 'article':
            return (
                <>
                    <ArticleField version="original" figures={figures} />
                    {translationLanguage !== null && <ArticleField version="translation" figures={figures} />}
                    {sourceFields}
                </>
            );
    }
}
