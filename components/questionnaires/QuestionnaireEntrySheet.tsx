// The clinician enters a patient's answers, from paper or in conversation.

import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/components/feedback/Notice';
import { listQuestions } from '@/components/questionnaires/questions';
import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { FormDateField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { findAssessmentDateIssue, getInstrumentScale } from '@/domain/assessments/scale';
import { getInstrumentText, type IInstrument } from '@/domain/instruments/instruments';
import { buildQuestionnaireEntry } from '@/domain/instruments/questionnaireAttempt';
import { buildRiskFlags, isFlaggedAnswer } from '@/domain/instruments/riskFlags';
import { scoreAnswers } from '@/domain/instruments/scoring';
import { calendarDateField, indexField } from '@/domain/validation/fields';
import { useScoreText } from '@/hooks/assessments/useScoreText';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToday } from '@/hooks/ui/useNow';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';

interface IQuestionnaireEntrySheetProps {
    patientId: string;
    instrument: IInstrument;
    onClose: () => void;
}

export function QuestionnaireEntrySheet({ patientId, instrument, onClose }: IQuestionnaireEntrySheetProps): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { describeScore } = useScoreText();
    const today = useToday();
    const text = getInstrumentText(instrument, useLanguage());
    const questions = listQuestions(text);
    const [attemptId] = useState(useServices().createId);
    const attempt = { patientId, instrument, attemptId };
    const saveEntry = useRecordSave(buildQuestionnaireEntry);
    const raiseFlags = useRecordMutation(buildRiskFlags);
    const onError = useErrorToast();
    const form = useAppForm({
        schema: z.object({
            date: calendarDateField,
            answers: z
                .array(indexField.nullable())
                .refine((list) => list.some((answer) => answer !== null), t('entry.noAnswers')),
        }),
        defaultValues: { date: today, answers: questions.map(() => null) },
        findIssue: ({ date }) => findAssessmentDateIssue(date, today),
    });
    const { field, fieldState } = useController({ control: form.control, name: 'answers' });
    const itemAnswers = field.value.slice(0, instrument.itemCount);
    const result = { answers: itemAnswers, score: scoreAnswers(instrument, itemAnswers) };

    function toggleAnswer(questionIndex: number, optionIndex: number): void {
        const answers = [...field.value];
        answers[questionIndex] = answers[questionIndex] === optionIndex ? null : optionIndex;
        field.onChange(answers);
        if (answers[questionIndex] !== null && isFlaggedAnswer(instrument, questionIndex, optionIndex)) {
            raiseFlags.mutate({ ...attempt, answers: answers.slice(0, questionIndex + 1) }, { onError });
        }
    }

    return (
        <FormSheet
            title={instrument.shortName}
            description={t('entry.hint')}
            form={form}
            onSubmit={(values) => saveEntry({ ...attempt, ...values })}
            onClose={onClose}
        >
            <FormDateField control={form.control} name="date" label={t('entry.date')} maxDate={today} />
            <AppText variant="strong">{text.instructions}</AppText>
            {questions.map(({ prompt, options, isScored }, index) => (
                <ChoiceGroup
                    key={prompt}
                    label={isScored ? `${index + 1}. ${prompt}` : prompt}
                    variant="chips"
                    options={options.map((label, value) => ({ value, label }))}
                    value={field.value[index]}
                    error={index === 0 ? fieldState.error?.message : undefined}
                    onChange={(optionIndex) => toggleAnswer(index, optionIndex)}
                />
            ))}
            {raiseFlags.isSuccess && <Notice tone="danger" message={t('entry.flagRaised')} />}
            <Notice title={t('entry.total')} message={describeScore(result, getInstrumentScale(instrument))} />
            <AppText variant="caption" tone="muted">
                {text.credit}
            </AppText>
        </FormSheet>
    );
}
