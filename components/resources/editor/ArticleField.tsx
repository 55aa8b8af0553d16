// An article's Markdown in one language, with its preview and, in English, its reading grade.

import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEditorContext } from '@/components/resources/editor/editorContext';
import { ReadingGradePanel } from '@/components/resources/editor/ReadingGradePanel';
import { UnsavedResourceViewer } from '@/components/resources/UnsavedResourceViewer';
import { TextField } from '@/components/ui/fields/TextField';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Section } from '@/components/ui/Section';
import { getTranslationLanguage } from '@/domain/languages';
import type { TTextVersion } from '@/domain/resources/draft/resourceDraft';
import { FORMAT_FIELDS } from '@/domain/resources/format';
import type { TFields } from '@/domain/tables';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

interface IArticleFieldProps {
    version: TTextVersion;
    figures: TFields<'resources'>['figures'];
}

export function ArticleField({ version, figures }: IArticleFieldProps): ReactNode {
    const { t } = useTranslation('resources');
    const { control } = useEditorContext();
    const isPhone = useIsPhoneLayout();
    const [isPreviewOpen, setIsPreviewOpen] = useState(false);
    const {
        field: { value: articleMarkdown, onChange, onBlur, ref },
        fieldState,
    } = useController({ control, name: `articleMarkdown.${version}` });
    const originalLanguage = useWatch({ control, name: 'language' });
    const isOriginal = version === 'original';
    const language = isOriginal ? originalLanguage : getTranslationLanguage(originalLanguage);
    const fieldName = t('fields.articleMarkdown');
    const label = isOriginal ? fieldName : t(`translation.label.${language}`, { label: fieldName });

    return (
        <Section
            title={label}
            action={{ label: t('article.preview'), icon: Eye, onPress: () => setIsPreviewOpen(true) }}
        >
            <TextField
                ref={ref}
                label={label}
                hint={t('article.hint')}
                error={fieldState.error?.message}
                value={articleMarkdown}
                onChange={onChange}
                onBlur={onBlur}
                inputClassName={isPhone ? 'min-h-56!' : 'max-h-120 min-h-72!'}
                isLabelHidden
                multiline
            />
            {language === 'en' && <ReadingGradePanel markdown={articleMarkdown} />}
            {isPreviewOpen && (
                <Sheet
                    title={t('article.preview')}
                    layout="fill"
                    isSwipeEnabled={false}
                    onClose={() => setIsPreviewOpen(false)}
                >
                    <UnsavedResourceViewer
                        language={language}
                        fields={{
                            ...FORMAT_FIELDS.article,
                            title: t('article.previewLabel'),
                            articleMarkdown,
                            figures,
                        }}
                    />
                </Sheet>
            )}
        </Section>
    );
}
