// Shows a video, PDF or article, saves where the patient stopped, and completes its assignment.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IRunnerProps } from '@/components/activities/runner.types';
import { SaveFailureNotice } from '@/components/activities/SaveFailureNotice';
import { ArticleViewer } from '@/components/media/ArticleViewer';
import { PdfViewer } from '@/components/media/PdfViewer';
import { VideoViewer } from '@/components/media/VideoViewer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { buildTaskCompletion } from '@/domain/activities/completion';
import { buildProgressUpdate } from '@/domain/assignments/progress';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { toSaveState } from '@/hooks/activities/saveState';
import { useInitialProgress } from '@/hooks/activities/useInitialProgress';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useMaxPinnedFontScale } from '@/hooks/ui/useMaxPinnedFontScale';

const VIEWERS = { video: VideoViewer, pdf: PdfViewer, article: ArticleViewer };

export function MediaRunner({
    format,
    content,
    target,
    onClose,
}: IRunnerProps & { format: keyof typeof VIEWERS }): ReactNode {
    const { t } = useTranslation(['activities', 'common']);
    const language = useLanguage();
    const maxFontScale = useMaxPinnedFontScale();
    const resource = localizeRecord(content.resource, language);
    const contentField = format === 'article' ? 'articleMarkdown' : 'mediaUrl';
    const contentLanguage = getTextLanguage(resource, contentField, { language, sourceLanguage: resource.language });
    const initialProgress = useInitialProgress(target);
    const progressUpdate = useRecordMutation(buildProgressUpdate);
    const completion = useRecordMutation(buildTaskCompletion);
    const isCompleted = useRecord('assignments', target?.assignmentId)?.status === 'completed';
    const save = completion.isError ? toSaveState(completion) : toSaveState(progressUpdate);
    // The video viewer states its own completion rule.
    const hasHint = !isCompleted && format !== 'video';
    const hasFooter = hasHint || isCompleted || save.isFailed;
    const Viewer = VIEWERS[format];

    if (!target) {
        return <Viewer resource={resource} language={contentLanguage} />;
    }
    return (
        <>
            <View className="flex-1">
                <Viewer
                    resource={resource}
                    language={contentLanguage}
                    initialProgress={initialProgress}
                    onProgress={(state) => progressUpdate.mutate({ assignmentId: target.assignmentId, state })}
                    onComplete={() => completion.mutate(target)}
                />
            </View>
            {hasFooter && (
                <View className="gap-2 border-t border-border px-4 py-2">
                    <SaveFailureNotice save={save} />
                    {isCompleted && (
                        <View role="alert" className="min-h-12 flex-row items-center gap-2">
                            <Icon icon={CircleCheck} color="success" size={24} />
                            <AppText
                                variant="strong"
                                tone="success"
                                maxFontSizeMultiplier={maxFontScale}
                                className="flex-1"
                            >
                                {t('viewer.finished')}
                            </AppText>
                            <Button label={t('common:actions.done')} onPress={onClose} className="min-w-28" />
                        </View>
                    )}
                    {hasHint && (
                        <View className="min-h-12 justify-center">
                            <AppText tone="muted" maxFontSizeMultiplier={maxFontScale} className="text-center">
                                {t('viewer.documentHint')}
                            </AppText>
                        </View>
                    )}
                </View>
            )}
        </>
    );
}
