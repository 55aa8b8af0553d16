// Records or corrects an assessment's title, score, date and notes.

import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormDateField, FormNumberField, FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import { buildAssessmentSave } from '@/domain/assessments/assessmentChanges';
import { findAssessmentDateIssue, findEditedScale, findScoreIssue, toTitleKey } from '@/domain/assessments/scale';
import { listInstruments, type IInstrument } from '@/domain/instruments/instruments';
import type { TRecord } from '@/domain/tables';
import { assessments } from '@/domain/tables/outcomeTables';
import { useMeasures, useTrends } from '@/hooks/assessments/useAssessments';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';
import { useClinicianServices } from '@/hooks/useClinicianServices';

const MAX_SUGGESTION_COUNT = 6;

const assessmentSchema = z.object(assessments.fields).pick({ title: true, score: true, date: true, notes: true });

interface IAssessmentSheetProps {
    patientId: string;
    original?: TRecord<'assessments'>;
    onSelectInstrument: (instrument: IInstrument) => void;
    onClose: () => void;
}

/** Lists the patient's earlier titles and the clinician's measures that contain `typedTitle`. */
function useTitleSuggestions(patientId: string, typedTitle: string): string[] {
    const scales = useTrends(patientId).map(({ scale }) => scale);
    const measures = useMeasures();
    const names = [...scales.filter(({ instrument }) => !instrument), ...measures].map(({ name }) => name);
    return [...new Set(names)]
        .filter((name) => name !== typedTitle && toTitleKey(name).includes(toTitleKey(typedTitle)))
        .slice(0, MAX_SUGGESTION_COUNT);
}

export function AssessmentSheet({
    patientId,
    original,
    onSelectInstrument,
    onClose,
}: IAssessmentSheetProps): ReactNode {
    const { t } = useTranslation('assessments');
    const { formatNumber } = useFormatters();
    const { store } = useClinicianServices();
    const today = useToday();
    const saveAssessment = useRecordSave(buildAssessmentSave);
    const form = useAppForm({
        schema: assessmentSchema,
        defaultValues: original ?? { title: '', score: null, date: today, notes: '' },
        findIssue: (values) =>
            findScoreIssue(values.score, findEditedScale(values.title, original, store)) ??
            findAssessmentDateIssue(values.date, today),
    });
    const { control } = form;
    const title = useWatch({ control, name: 'title' });
    const { range, unit, instrument } = findEditedScale(title, original, store);
    const suggestions = useTitleSuggestions(patientId, title);
    const rangeHint = range && t('fields.range', { min: formatNumber(range.min), max: formatNumber(range.max) });

    function selectTitle(name: string): void {
        form.setValue('title', name, { shouldDirty: true, shouldValidate: true });
        form.setFocus('score');
    }

    return (
        <FormSheet
            title={original ? t('edit') : t('add')}
            form={form}
            onSubmit={(values) => saveAssessment({ patientId, original, values })}
            onClose={onClose}
        >
            {!original && (
                <View className="flex-row flex-wrap gap-2">
                    {listInstruments().map((option) => (
                        <Button
                            key={option.id}
                            variant="secondary"
                            size="sm"
                            icon={ListChecks}
                            label={t('enterAnswers', { name: option.shortName })}
                            isDisabled={form.formState.isDirty}
                            className="grow"
                            onPress={() => onSelectInstrument(option)}
                        />
                    ))}
                </View>
            )}
            <View className="gap-2">
                <FormTextField
                    control={control}
                    name="title"
                    label={t('fields.title')}
                    hint={t('fields.titleHint')}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('score')}
                />
                <View className="flex-row flex-wrap gap-2">
                    {suggestions.map((name) => (
                        <Chip key={name} label={name} onPress={() => selectTitle(name)} />
                    ))}
                </View>
            </View>
            <WrappingColumns minColumnWidth={240}>
                <FormNumberField
                    control={control}
                    name="score"
                    label={t('fields.score')}
                    hint={instrument?.flagItemIndexes.length ? `${rangeHint} ${t('fields.totalOnly')}` : rangeHint}
                    unit={unit}
                    keypad={range && range.min >= 0 ? 'decimal' : 'signed'}
                    isOptional
                />
                <FormDateField control={control} name="date" label={t('fields.date')} maxDate={today} />
            </WrappingColumns>
            <FormTextField control={control} name="notes" label={t('fields.notes')} isOptional multiline />
        </FormSheet>
    );
}
