// Opens a resource in the runner for its format. Patient mode and the clinician's preview both use it.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseRunner } from '@/components/activities/ExerciseRunner';
import { QuizRunner } from '@/components/activities/QuizRunner';
import type { IRunnerProps } from '@/components/activities/runner.types';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollableState } from '@/components/feedback/ScrollableState';
import { QuestionnaireRunner } from '@/components/questionnaires/QuestionnaireRunner';
import { Badge } from '@/components/ui/Badge';
import { LanguageFallbackBadge } from '@/components/viewer/LanguageFallbackBadge';
import { MediaRunner } from '@/components/viewer/MediaRunner';
import { getResourceFormat } from '@/domain/resources/format';

function FormatRunner(props: IRunnerProps): ReactNode {
    const format = getResourceFormat(props.content.resource);
    switch (format) {
        case 'quiz':
            return <QuizRunner {...props} />;
        case 'exercise':
            return <ExerciseRunner {...props} />;
        case 'questionnaire':
            return <QuestionnaireRunner {...props} />;
        default:
            return <MediaRunner format={format} {...props} />;
    }
}

/** Fills its parent, and renders in the language of the nearest LanguageProvider. */
export function ResourceViewer(props: IRunnerProps): ReactNode {
    const { t } = useTranslation('activities');
    const { content } = props;
    if (!content.isComplete) {
        return (
            <ScrollableState>
                <EmptyState
                    icon={Hourglass}
                    title={t('viewer.incompleteTitle')}
                    message={t('viewer.incompleteMessage')}
                />
            </ScrollableState>
        );
    }
    return (
        <View className="flex-1">
            <View className="flex-row flex-wrap gap-x-2 px-4">
                {content.resource.isGuideline && (
                    <Badge tone="accent" icon={BadgeCheck} label={t('viewer.guideline')} className="mb-2" />
                )}
                <LanguageFallbackBadge content={content} className="mb-2" />
            </View>
            <FormatRunner {...props} />
        </View>
    );
}
