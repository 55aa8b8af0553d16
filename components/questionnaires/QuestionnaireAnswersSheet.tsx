// A completed questionnaire's score and every answer behind it.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listQuestions } from '@/components/questionnaires/questions';
import { AppText } from '@/components/ui/AppText';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { getInstrumentScale } from '@/domain/assessments/scale';
import { getInstrumentText, type IInstrument } from '@/domain/instruments/instruments';
import type { TRecord } from '@/domain/tables';
import { useScoreText } from '@/hooks/assessments/useScoreText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';

interface IQuestionnaireAnswersSheetProps {
    assessment: TRecord<'assessments'>;
    instrument: IInstrument;
    onClose: () => void;
}

export function QuestionnaireAnswersSheet({
    assessment,
    instrument,
    onClose,
}: IQuestionnaireAnswersSheetProps): ReactNode {
    const { t } = useTranslation(['questionnaires', 'assessments']);
    const { formatLongDate } = useFormatters();
    const { describeScore } = useScoreText();
    const text = getInstrumentText(instrument, useLanguage());
    const answers = [...(assessment.answers ?? []), assessment.difficultyAnswer];
    return (
        <Sheet title={instrument.shortName} description={formatLongDate(assessment.date)} onClose={onClose}>
            <AppText variant="heading">{describeScore(assessment, getInstrumentScale(instrument))}</AppText>
            {listQuestions(text).map(({ prompt, options, isScored }, index) => {
                const answer = answers[index];
                return (
                    <LabeledValue
                        key={prompt}
                        label={isScored ? `${index + 1}. ${prompt}` : prompt}
                        value={answer === null ? null : options[answer]}
                        emptyText={t('skipped')}
                    />
                );
            })}
            <AppText variant="caption" tone="muted">
                {t('assessments:notDiagnosis')} {text.credit}
            </AppText>
        </Sheet>
    );
}
