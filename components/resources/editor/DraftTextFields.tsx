// The editor's text fields. Each has a second input while the draft has a translation.

import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditorContext } from '@/components/resources/editor/editorContext';
import type { ITextFieldProps } from '@/components/ui/fields/TextField';
import { FormTextField } from '@/components/ui/form/FormFields';
import { hasText, type IResourceDraft, type TDraftText } from '@/domain/resources/draft/resourceDraft';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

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

interface IInputPairProps extends IDraftFieldProps {
    originalProps: TInputProps;
    translationProps: TInputProps;
}

/** The translation is under the original on a phone, and beside it on a larger screen. */
function InputPair({ name, originalProps, translationProps, ...fieldProps }: IInputPairProps): ReactNode {
    const { t } = useTranslation('resources');
    const { control, translationLanguage } = useEditorContext();
    const isStacked = useIsPhoneLayout();
    const fieldClassName = isStacked ? undefined : 'flex-1';
    return (
        <View className={isStacked ? 'gap-1.5' : 'flex-row gap-3'}>
            <FormTextField
                control={control}
                name={`${name}.original`}
                className={fieldClassName}
                {...originalProps}
                {...fieldProps}
            />
            {translationLanguage !== null && (
                <FormTextField
                    control={control}
                    name={`${name}.translation`}
                    label={t(`translation.label.${translationLanguage}`, { label: fieldProps.label })}
                    placeholder={t(`translation.placeholder.${translationLanguage}`)}
                    icon={Languages}
                    isLabelHidden={isStacked || fieldProps.isLabelHidden}
                    className={fieldClassName}
                    {...translationProps}
                />
            )}
        </View>
    );
}

export function DraftParagraphField(props: IDraftFieldProps): ReactNode {
    return <InputPair originalProps={PARAGRAPH_INPUT_PROPS} translationProps={PARAGRAPH_INPUT_PROPS} {...props} />;
}

/** Enter moves from the original to its translation, and then calls `onNext`. */
export function DraftLineField({ name, onNext, ...fieldProps }: IDraftFieldProps & { onNext: () => void }): ReactNode {
    const { getValues, setFocus, translationLanguage } = useEditorContext();

    function submitOriginal(): void {
        if (translationLanguage !== null && hasText([getValues(name)], ['original'])) {
            setFocus(`${name}.translation`);
        } else {
            onNext();
        }
    }

    return (
        <InputPair
            name={name}
            originalProps={{ ...LINE_INPUT_PROPS, onSubmitEditing: submitOriginal }}
            translationProps={{ ...LINE_INPUT_PROPS, onSubmitEditing: onNext }}
            {...fieldProps}
        />
    );
}
