// Defines or edits one of the clinician's measures.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormChoiceGroup, FormNumberField, FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import { buildMeasureSave } from '@/domain/assessments/measures';
import { findScale } from '@/domain/assessments/scale';
import type { TRecord } from '@/domain/tables';
import { BETTER_DIRECTIONS, measures } from '@/domain/tables/outcomeTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useToday } from '@/hooks/ui/useNow';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function MeasureSheet({
    original,
    onClose,
}: {
    original?: TRecord<'measures'>;
    onClose: () => void;
}): ReactNode {
    const { t } = useTranslation('assessments');
    const { store } = useClinicianServices();
    const today = useToday();
    const saveMeasure = useRecordSave(buildMeasureSave);

    function isNameAvailable(title: string): boolean {
        const { instrument, measure } = findScale({ title }, store);
        return title === original?.name || (!instrument && (!measure || measure.id === original?.id));
    }

    const form = useAppForm({
        schema: z.object({
            ...measures.fields,
            name: measures.fields.name.refine(isNameAvailable, t('measures.nameTaken')),
        }),
        defaultValues: original ?? {
            name: '',
            unit: '',
            minValue: 0,
            maxValue: null,
            betterDirection: null,
            target: null,
        },
        findIssue: (values) => measures.findIssue?.(values, { today }) ?? null,
    });
    const { control } = form;
    return (
        <FormSheet
            title={original ? t('measures.edit') : t('measures.add')}
            form={form}
            onSubmit={(fields) => saveMeasure({ original, fields })}
            onClose={onClose}
        >
            <FormTextField control={control} name="name" label={t('measures.name')} />
            <FormTextField control={control} name="unit" label={t('measures.unit')} autoCapitalize="none" isOptional />
            <WrappingColumns minColumnWidth={128}>
                {(['minValue', 'maxValue'] as const).map((name) => (
                    <FormNumberField
                        key={name}
                        control={control}
                        name={name}
                        label={t(`measures.${name}`)}
                        keypad="signed"
                    />
                ))}
            </WrappingColumns>
            <FormChoiceGroup
                control={control}
                name="betterDirection"
                label={t('measures.direction')}
                variant="chips"
                options={BETTER_DIRECTIONS.map((value) => ({ value, label: t(`measures.directions.${value}`) }))}
            />
            <FormNumberField
                control={control}
                name="target"
                label={t('measures.target')}
                hint={t('measures.targetHint')}
                keypad="signed"
                isOptional
            />
        </FormSheet>
    );
}
