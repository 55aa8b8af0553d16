// One quiz question. Enter moves through its fields and adds options, so a quiz can be typed without a pointer.

import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, type ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftLineField } from '@/components/resources/editor/DraftTextFields';
import { useEditorContext } from '@/components/resources/editor/editorContext';
import { Button } from '@/components/ui/Button';
import { Checkable } from '@/components/ui/Checkable';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { FormNumberField } from '@/components/ui/form/FormFields';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/domain/limits';
import { createDraftText, hasText } from '@/domain/resources/draft/resourceDraft';
import { mergeClassNames } from '@/styles/classNames';

interface IQuestionFieldsProps {
    index: number;
    label: string;
    onNext: () => void;
}

function CorrectAnswerRadio({
    label,
    isChecked,
    onPress,
}: {
    label: string;
    isChecked: boolean;
    onPress: () => void;
}): ReactNode {
    return (
        <Checkable
            role="radio"
            aria-label={label}
            isChecked={isChecked}
            onPress={onPress}
            className="-ml-2 h-12 w-11 items-center justify-center rounded-xl active:opacity-70"
        >
            <View
                className={mergeClassNames(
                    'size-7 items-center justify-center rounded-full border-2',
                    isChecked ? 'border-success bg-success' : 'border-field-border',
                )}
            >
                {isChecked && <Icon icon={Check} color="surface" size={18} />}
            </View>
        </Checkable>
    );
}

export function QuestionFields({ index, label, onNext }: IQuestionFieldsProps): ReactNode {
    const { t } = useTranslation('resources');
    const { control, getValues, setFocus } = useEditorContext();
    const path = `questions.${index}` as const;
    const { fields: options, append, remove } = useFieldArray({ control, name: `${path}.options` });
    const {
        field: { value: correctIndex, onChange: setCorrectIndex, ref: correctIndexRef },
        fieldState,
    } = useController({ control, name: `${path}.correctIndex` });
    const canAddOption = options.length < MAX_OPTION_COUNT;
    const canRemoveOption = options.length > MIN_OPTION_COUNT;
    const focusOption = (optionIndex: number): void => setFocus(`${path}.options.${optionIndex}.original`);
    const focusReason = (): void => setFocus(`${path}.reason.original`);

    // A failed save focuses the first invalid field. On a phone, only a text input scrolls into view on focus.
    useImperativeHandle(correctIndexRef, () => ({ focus: () => focusOption(0) }));

    function addOption(): void {
        append(createDraftText(), { focusName: `${path}.options.${options.length}.original` });
    }

    function removeOption(optionIndex: number): void {
        remove(optionIndex);
        if (correctIndex !== null && correctIndex >= optionIndex) {
            setCorrectIndex(correctIndex === optionIndex ? null : correctIndex - 1);
        }
    }

    function submitOption(optionIndex: number): void {
        const isFilled = hasText([getValues(`${path}.options.${optionIndex}`)], ['original', 'translation']);
        if (optionIndex < options.length - 1) {
            focusOption(optionIndex + 1);
        } else if (isFilled && canAddOption) {
            addOption();
        } else {
            focusReason();
            if (!isFilled && canRemoveOption) {
                removeOption(optionIndex);
            }
        }
    }

    return (
        <>
            <DraftLineField
                name={`${path}.prompt`}
                label={label}
                placeholder={t('questions.promptPlaceholder')}
                isLabelHidden
                onNext={() => focusOption(0)}
            />
            <View role="radiogroup" aria-label={t('questions.options')} className="gap-3">
                {options.map(({ id }, optionIndex) => {
                    const optionLabel = t('questions.option', { number: optionIndex + 1 });
                    return (
                        <View key={id} className="flex-row items-start">
                            <CorrectAnswerRadio
                                label={t('questions.isCorrect', { label: optionLabel })}
                                isChecked={optionIndex === correctIndex}
                                onPress={() => setCorrectIndex(optionIndex)}
                            />
                            <View className="flex-1">
                                <DraftLineField
                                    name={`${path}.options.${optionIndex}`}
                                    label={optionLabel}
                                    placeholder={optionLabel}
                                    isLabelHidden
                                    onNext={() => submitOption(optionIndex)}
                                    trailing={
                                        canRemoveOption && (
                                            <IconButton
                                                icon={X}
                                                color="muted"
                                                label={t('items.remove', { label: optionLabel })}
                                                onPress={() => removeOption(optionIndex)}
                                            />
                                        )
                                    }
                                />
                            </View>
                        </View>
                    );
                })}
            </View>
            <FieldError message={fieldState.error?.message} />
            {canAddOption && (
                <Button
                    variant="ghost"
                    size="sm"
                    icon={Plus}
                    label={t('questions.addOption')}
                    onPress={addOption}
                    className="-my-1 -ml-2 self-start"
                />
            )}
            <DraftLineField
                name={`${path}.reason`}
                label={t('questions.reason')}
                placeholder={t('questions.reasonPlaceholder')}
                isOptional
                onNext={onNext}
            />
            <FormNumberField
                control={control}
                name={`${path}.points`}
                label={t('questions.points')}
                className="flex-row flex-wrap items-center gap-x-3"
                inputClassName="w-20 text-center"
                selectTextOnFocus
            />
        </>
    );
}
