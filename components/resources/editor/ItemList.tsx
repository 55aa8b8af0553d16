// The questions of a quiz or the steps of an exercise, which can be added, reordered and removed.

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { DraftLineField } from '@/components/resources/editor/DraftTextFields';
import { useEditorContext } from '@/components/resources/editor/editorContext';
import { QuestionFields } from '@/components/resources/editor/QuestionFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { StaggeredMount } from '@/components/ui/StaggeredMount';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import {
    createQuestionDraft,
    createStepDraft,
    getItemTextPath,
    hasText,
    listQuestionTexts,
    type TItemListName,
} from '@/domain/resources/draft/resourceDraft';
import { useConfirm } from '@/hooks/ui/useConfirm';

const INITIAL_ITEM_COUNT = 3;

interface IItemCardProps {
    name: TItemListName;
    index: number;
    isLast: boolean;
    onMove: (fromIndex: number, toIndex: number) => void;
    onRemove: (index: number) => void;
    onNext: (index: number) => void;
}

const ItemCard = memo(function ItemCard({ name, index, isLast, onMove, onRemove, onNext }: IItemCardProps): ReactNode {
    const { t } = useTranslation('resources');
    const label = t(`${name}.item`, { number: index + 1 });
    return (
        <Card role="group" aria-label={label} className="pt-1.5">
            <View className="-mr-2.5 -mb-2 flex-row flex-wrap items-center">
                <AppText variant="strong" headingLevel={3} className="grow">
                    {label}
                </AppText>
                <IconButton
                    icon={ArrowUp}
                    color="muted"
                    label={t('items.moveUp', { label })}
                    isDisabled={index === 0}
                    onPress={() => onMove(index, index - 1)}
                />
                <IconButton
                    icon={ArrowDown}
                    color="muted"
                    label={t('items.moveDown', { label })}
                    isDisabled={isLast}
                    onPress={() => onMove(index, index + 1)}
                />
                <IconButton
                    icon={Trash}
                    color="muted"
                    label={t('items.remove', { label })}
                    onPress={() => onRemove(index)}
                />
            </View>
            {name === 'questions' ? (
                <QuestionFields index={index} label={label} onNext={() => onNext(index)} />
            ) : (
                <DraftLineField name={`steps.${index}.text`} label={label} isLabelHidden onNext={() => onNext(index)} />
            )}
        </Card>
    );
});

function ItemListError({ name }: { name: TItemListName }): ReactNode {
    const { control } = useEditorContext();
    const error = useFormState({ control, name }).errors[name];
    // react-hook-form files a list's own error under `root` only while the list has items.
    return <FieldError message={error?.root?.message ?? error?.message} />;
}

export function ItemList({ name }: { name: TItemListName }): ReactNode {
    const { t } = useTranslation(['resources', 'common']);
    const confirm = useConfirm();
    const { control, getValues, setFocus } = useEditorContext();
    const { fields, append, move, remove } = useFieldArray({ control, name });
    const canAddItem = fields.length < MAX_ITEM_COUNT;

    function hasItemText(index: number): boolean {
        const texts =
            name === 'questions'
                ? listQuestionTexts(getValues(`questions.${index}`))
                : [getValues(`steps.${index}.text`)];
        return hasText(texts, ['original', 'translation']);
    }

    function addItem(): void {
        const item = name === 'questions' ? createQuestionDraft() : createStepDraft();
        append(item, { focusName: getItemTextPath(name, fields.length) });
    }

    const focusNextItem = useLatestCallback((index: number) => {
        if (index < fields.length - 1) {
            setFocus(getItemTextPath(name, index + 1));
        } else if (canAddItem && hasItemText(index)) {
            addItem();
        }
    });

    const removeItem = useLatestCallback(async (index: number) => {
        const request = {
            title: t(`${name}.removeTitle`, { number: index + 1 }),
            confirmLabel: t('common:actions.remove'),
            isDestructive: true,
        };
        if (!hasItemText(index) || (await confirm(request))) {
            remove(index);
        }
    });

    return (
        <Section title={t(`${name}.title`)} description={t(`${name}.hint`)}>
            <StaggeredMount initialCount={INITIAL_ITEM_COUNT}>
                {fields.map(({ id }, index) => (
                    <ItemCard
                        key={id}
                        name={name}
                        index={index}
                        isLast={index === fields.length - 1}
                        onMove={move}
                        onRemove={removeItem}
                        onNext={focusNextItem}
                    />
                ))}
            </StaggeredMount>
            <ItemListError name={name} />
            {canAddItem && (
                <Button
                    variant="secondary"
                    icon={Plus}
                    label={t(`${name}.add`)}
                    onPress={addItem}
                    className="self-start"
                />
            )}
        </Section>
    );
}
