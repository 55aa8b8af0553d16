// Creates or edits a programme. An edit does not change the assignments of patients who are already on it.

import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissingRecordPage } from '@/components/disorders/LibraryStates';
import { AddResourcesSheet } from '@/components/programmes/AddResourcesSheet';
import {
    createItemDraft,
    programmeDraftSchema,
    toItemDraft,
    type TProgrammeValues,
} from '@/components/programmes/programmeDraft';
import { ProgrammeItemCard } from '@/components/programmes/ProgrammeItemCard';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { FormTextField } from '@/components/ui/form/FormFields';
import { FormPage } from '@/components/ui/form/FormPage';
import { Section } from '@/components/ui/Section';
import { buildProgrammeSave, type TProgramme } from '@/domain/programmes/programmes';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useFirstDefinedValue } from '@/hooks/forms/useFirstDefinedValue';
import { useLiveItems, useProgramme } from '@/hooks/programmes/useProgrammes';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useGoBack } from '@/hooks/ui/useGoBack';

function ProgrammeEditor({ original, disorderId }: { original?: TProgramme; disorderId: string | null }): ReactNode {
    const { t } = useTranslation('programmes');
    const router = useRouter();
    const goBack = useGoBack('/programmes');
    const saveProgrammeRecord = useRecordSave(buildProgrammeSave);
    const [isAdding, setIsAdding] = useState(false);
    const form = useAppForm({
        schema: programmeDraftSchema,
        defaultValues: { name: original?.name ?? '', disorderId, items: useLiveItems(original).map(toItemDraft) },
    });
    const itemArray = useFieldArray({ control: form.control, name: 'items' });
    const itemsError = form.formState.errors.items;
    const countError = itemsError?.message ?? itemsError?.root?.message;

    async function saveProgramme(fields: TProgrammeValues): Promise<void> {
        const [{ id }] = await saveProgrammeRecord({ original, fields });
        if (original) {
            goBack();
        } else {
            router.replace(`/programmes/${id}`);
        }
    }

    return (
        <FormPage
            title={original ? t('edit') : t('create')}
            backHref="/programmes"
            form={form}
            onSubmit={saveProgramme}
        >
            <FormTextField control={form.control} name="name" label={t('editor.name')} />
            <Section title={t('schedule.title')} description={original ? t('editor.editHint') : t('editor.createHint')}>
                {itemArray.fields.map(({ id }, index) => (
                    <ProgrammeItemCard key={id} control={form.control} itemArray={itemArray} index={index} />
                ))}
                {countError ? (
                    <FieldError message={itemArray.fields.length === 0 ? t('editor.noItems') : countError} />
                ) : null}
                <Button
                    variant="secondary"
                    icon={Plus}
                    label={t('editor.addResources')}
                    onPress={() => setIsAdding(true)}
                    className="self-start"
                />
            </Section>
            {isAdding && (
                <AddResourcesSheet
                    disorderId={disorderId}
                    onAdd={(resourceIds) =>
                        itemArray.append(
                            resourceIds.map((id) => createItemDraft(id)),
                            { shouldFocus: false },
                        )
                    }
                    onClose={() => setIsAdding(false)}
                />
            )}
        </FormPage>
    );
}

export function NewProgrammeScreen(): ReactNode {
    const { disorderId } = useLocalSearchParams<{ disorderId?: string }>();
    return <ProgrammeEditor disorderId={disorderId ?? null} />;
}

export function EditProgrammeScreen(): ReactNode {
    const { t } = useTranslation('programmes');
    const { programmeId } = useLocalSearchParams<{ programmeId: string }>();
    const original = useFirstDefinedValue(useProgramme(programmeId));
    return original ? (
        <ProgrammeEditor original={original} disorderId={original.disorderId} />
    ) : (
        <MissingRecordPage title={t('edit')} />
    );
}
