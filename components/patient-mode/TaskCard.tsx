// One assigned resource in Patient mode, with its status.

import { useRouter } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBadge } from '@/components/activities/ScoreBadge';
import { TaskCardFrame } from '@/components/patient-mode/TaskCardFrame';
import { Badge } from '@/components/ui/Badge';
import { RESOURCE_FORMAT_ICONS } from '@/components/ui/ResourceFormat';
import { LanguageFallbackBadge } from '@/components/viewer/LanguageFallbackBadge';
import { isAssignmentOverdue } from '@/domain/assignments/status';
import { canOpenTask, type IPatientTask } from '@/domain/patientMode/tasks';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { useBestResult } from '@/hooks/activities/useBestResult';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToday } from '@/hooks/ui/useNow';

const STATUS_STYLES = {
    assigned: { tone: 'neutral', icon: Circle },
    in_progress: { tone: 'accent', icon: CircleDot },
    completed: { tone: 'success', icon: CircleCheck },
} as const;

export function TaskCard({ task, isNext = false }: { task: IPatientTask; isNext?: boolean }): ReactNode {
    const { t } = useTranslation(['patientMode', 'common']);
    const router = useRouter();
    const today = useToday();
    const { formatRelativeDate } = useFormatters();
    const { assignment, content, format } = task;
    const { status, dueDate } = assignment;
    const language = useLanguage();
    const { title, description } = localizeRecord(content.resource, language);
    const languages = { language, sourceLanguage: content.resource.language };
    const bestResult = useBestResult(assignment.id);

    const details = [
        t(`common:resourceFormats.${format}`),
        format === 'quiz' && t('task.questionCount', { count: content.questions.length }),
        format === 'exercise' && t('task.stepCount', { count: content.steps.length }),
    ];
    const badges = (
        <>
            <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />
            {format === 'quiz' && bestResult && <ScoreBadge result={bestResult} />}
            {status !== 'completed' && dueDate !== null && (
                <Badge
                    icon={Calendar}
                    tone={isAssignmentOverdue(assignment, today) ? 'warning' : 'neutral'}
                    label={t('task.due', { date: formatRelativeDate(dueDate, today) })}
                />
            )}
            <LanguageFallbackBadge content={content} />
        </>
    );
    return (
        <TaskCardFrame
            icon={RESOURCE_FORMAT_ICONS[format]}
            tone={status === 'completed' ? 'success' : 'accent'}
            title={title}
            titleLanguage={getTextLanguage(content.resource, 'title', languages)}
            detail={details.filter(Boolean).join(' · ')}
            description={description}
            descriptionLanguage={getTextLanguage(content.resource, 'description', languages)}
            badges={badges}
            isNext={isNext}
            actionLabel={t(status === 'assigned' ? 'task.start' : 'task.continue')}
            onPress={canOpenTask(task) ? () => router.navigate(`/patient-mode/${assignment.id}`) : undefined}
        />
    );
}
