// The editor's text fields. Each has a second input under it while the draft has a translation.

import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditorContext } from '@/components/resources/editor/editorContext';
import type { ITextFieldProps } from '@/components/ui/fields/TextField';
import { FormTextField } from '@/components/ui/form/FormFields';
import { hasText, type IResourceDraft, type TDraftText } from '@/domain/resources/draft/resourceDraft';

type TInputProps = Omit<ITextFieldProps, 'label' | 'value' | 'onChange'>;

/** An input that wraps and grows, and in which Enter submits. react-native-web reads only `blurOnSubmit` for this. */
const LINE_INPUT_PROPS: TInputProps = {
    multiline: true,
    submitBehavior: 'submit',
    blurOnSubmit: true,
    enterKeyHint: 'next',
    inputClassName: 'min-h-12! py-2.5',
};
const PARAGRAPH_INPUT_PROPS: TInputProps = { multiline: true, inputClassName: 'min-h-18!' };

interface IDraftFieldProps extends Pick<
    ITextFieldProps,
    'label' | 'isOptional' | 'isLabelHidden' | 'placeholder' | 'trailing'
> {
    name: FieldPathByValue<IResourceDraft, TDraftText>;
}

function TranslationInput({ name, label, ...inputProps }: IDraftFieldProps & TInputProps): ReactNode {
    const { t } = useTranslation('resources');
    const { control, translationLanguage } = useEditorContext();
    if (translationLanguage === null) {
        return null;
    }
    return (
        <FormTextField
            control={control}
            name={`${name}.translation`}
            label={t(`translation.label.${translationLanguage}`, { label })}
            placeholder={t(`translation.placeholder.${translationLanguage}`)}
            icon={Languages}
            isLabelHidden
            {...inputProps}
        />
    );
}

export function DraftParagraphField({ name, ...fieldProps }: IDraftFieldProps): ReactNode {
    const { control } = useEditorContext();
    return (
        <View className="gap-1.5">
            <FormTextField control={control} name={`${name}.original`} {...PARAGRAPH_INPUT_PROPS} {...fieldProps} />
            <TranslationInput name={name} label={fieldProps.label} {...PARAGRAPH_INPUT_PROPS} />
        </View>
    );
}

/** Enter moves from the original to its translation, and then calls `onNext`. */
export function DraftLineField({ name, onNext, ...fieldProps }: IDraftFieldProps & { onNext: () => void }): ReactNode {
    const { control, getValues, setFocus, translationLanguage } = useEditorContext();

    function submitOriginal(): void {
        if (translationLanguage !== null && hasText([getValues(name)], ['original'])) {
            setFocus(`${name}.translation`);
        } else {
            onNext();
        }
    }

    return (
        <View className="gap-1.5">
            <FormTextField
                control={control}
                name={`${name}.original`}
                onSubmitEditing={submitOriginal}
                {...LINE_INPUT_PROPS}
                {...fieldProps}
            />
            <TranslationInput name={name} label={fieldProps.label} onSubmitEditing={onNext} {...LINE_INPUT_PROPS} />
        </View>
    );
}
