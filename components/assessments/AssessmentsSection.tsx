// A patient's assessments, as one card for each questionnaire, measure or title.

import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssessmentSheet } from '@/components/assessments/AssessmentSheet';
import { TrendCard } from '@/components/assessments/TrendCard';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { QuestionnaireAnswersSheet } from '@/components/questionnaires/QuestionnaireAnswersSheet';
import { QuestionnaireEntrySheet } from '@/components/questionnaires/QuestionnaireEntrySheet';
import { CappedList } from '@/components/ui/CappedList';
import { Section } from '@/components/ui/Section';
import type { IInstrument } from '@/domain/instruments/instruments';
import type { TRecord } from '@/domain/tables';
import { useTrends } from '@/hooks/assessments/useAssessments';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';

const INITIAL_TREND_COUNT = 3;

/** `instrument` selects a questionnaire's sheet, and `assessment` an existing entry. */
interface IOpenSheet {
    assessment?: TRecord<'assessments'>;
    instrument?: IInstrument;
}

export function AssessmentsSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('assessments');
    const trends = useTrends(patientId);
    const isLoaded = useIsTierComplete('bulk');
    const [openSheet, setOpenSheet] = useState<IOpenSheet | null>(null);

    function renderSheet({ assessment, instrument }: IOpenSheet): ReactNode {
        const closeSheet = (): void => setOpenSheet(null);
        if (instrument && assessment) {
            return <QuestionnaireAnswersSheet assessment={assessment} instrument={instrument} onClose={closeSheet} />;
        }
        if (instrument) {
            return <QuestionnaireEntrySheet patientId={patientId} instrument={instrument} onClose={closeSheet} />;
        }
        return (
            <AssessmentSheet
                patientId={patientId}
                original={assessment}
                onSelectInstrument={(selected) => setOpenSheet({ instrument: selected })}
                onClose={closeSheet}
            />
        );
    }

    return (
        <Section title={t('title')} action={{ label: t('add'), icon: Plus, onPress: () => setOpenSheet({}) }}>
            {!isLoaded && <EmptyNote message={t('loading')} />}
            {isLoaded && trends.length === 0 && <EmptyNote message={t('empty')} />}
            <CappedList
                items={trends}
                initialCount={INITIAL_TREND_COUNT}
                renderItem={(trend) => (
                    <TrendCard
                        key={trend.scale.key}
                        trend={trend}
                        onOpen={(assessment) =>
                            setOpenSheet({
                                assessment,
                                instrument: assessment.answers ? trend.scale.instrument : undefined,
                            })
                        }
                    />
                )}
            />
            {openSheet && renderSheet(openSheet)}
        </Section>
    );
}
