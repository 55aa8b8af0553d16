// One of the patient's assignments, opened. Opening it starts it.

import { useLocalSearchParams } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Page } from '@/components/ui/layout/Page';
import { ResourceViewer } from '@/components/viewer/ResourceViewer';
import { ResourceInfoButton } from '@/components/viewer/ResourceInfoButton';
import { buildAssignmentStart } from '@/domain/assignments/progress';
import type { IPatientTask } from '@/domain/patientMode/tasks';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { usePatientSession } from '@/hooks/patientMode/usePatientSession';
import { useOpenedTask } from '@/hooks/patientMode/usePatientTasks';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useRequestErrorMessage } from '@/hooks/useRequestErrorMessage';

/** A save waits for the store to load, so the saved progress can be read once the start has been saved. */
function StartedTask({ task, onClose }: { task: IPatientTask; onClose: () => void }): ReactNode {
    const { visitId, isCalmMode } = usePatientSession();
    const getErrorMessage = useRequestErrorMessage();
    const { mutate: startAssignment, isSuccess: isStarted, error } = useRecordMutation(buildAssignmentStart);
    const { content } = task;
    const assignmentId = task.assignment.id;

    useEffect(() => {
        if (content.isComplete) {
            startAssignment(assignmentId);
        }
    }, [assignmentId, content.isComplete, startAssignment]);

    if (error) {
        return <ErrorState message={getErrorMessage(error)} onRetry={() => startAssignment(assignmentId)} />;
    }
    if (content.isComplete && !isStarted) {
        return <LoadingState />;
    }
    return (
        <ResourceViewer
            content={content}
            target={{ assignmentId, visitId }}
            isCalmMode={isCalmMode}
            onClose={onClose}
        />
    );
}

function TaskPage({ assignmentId }: { assignmentId: string }): ReactNode {
    const { t } = useTranslation('patientMode');
    const language = useLanguage();
    const goBack = useGoBack('/patient-mode');
    const task = useOpenedTask(assignmentId);

    if (!task) {
        return (
            <Page title={t('title')} backHref="/patient-mode">
                <EmptyState
                    icon={Compass}
                    title={t('unavailable.title')}
                    message={t('unavailable.message')}
                    action={{ label: t('backToList'), onPress: goBack }}
                />
            </Page>
        );
    }
    const resource = localizeRecord(task.content.resource, language);
    return (
        <Page
            title={resource.title}
            titleLanguage={getTextLanguage(resource, 'title', { language, sourceLanguage: resource.language })}
            documentTitle={t('title')}
            backHref="/patient-mode"
            actions={<ResourceInfoButton resource={resource} language={language} />}
            layout="fill"
            width={task.format === 'pdf' ? 'document' : 'readable'}
            isCompact
        >
            <StartedTask task={task} onClose={goBack} />
        </Page>
    );
}

export function TaskScreen(): ReactNode {
    const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
    return <TaskPage key={assignmentId} assignmentId={assignmentId} />;
}
