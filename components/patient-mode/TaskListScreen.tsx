// The first screen of Patient mode: a greeting, what to do next, what follows, and what is finished.

import { useIsFocused } from '@react-navigation/native';
import { useRouter } from 'expo-router';
import Head from 'expo-router/head';
import { StatusBar } from 'expo-status-bar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { GreetingPanel } from '@/components/patient-mode/GreetingPanel';
import { TaskCard } from '@/components/patient-mode/TaskCard';
import { TaskCardFrame } from '@/components/patient-mode/TaskCardFrame';
import { OpenFlagCrisisMessage } from '@/components/questionnaires/CrisisMessage';
import { CappedList } from '@/components/ui/CappedList';
import { Section } from '@/components/ui/Section';
import type { IPatientTask } from '@/domain/patientMode/tasks';
import { usePatientTasks, useReviewPoints } from '@/hooks/patientMode/usePatientTasks';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';

function ReviewCard({ questionCount }: { questionCount: number }): ReactNode {
    const { t } = useTranslation('patientMode');
    const router = useRouter();
    return (
        <TaskCardFrame
            icon={Lightbulb}
            tone="warning"
            title={t('review.title')}
            detail={t('review.detail', { count: questionCount })}
            description={t('review.description')}
            isNext
            actionLabel={t('task.start')}
            onPress={() => router.navigate('/patient-mode/review')}
        />
    );
}

function TaskSection({ title, tasks }: { title: string; tasks: IPatientTask[] }): ReactNode {
    if (tasks.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <CappedList items={tasks} renderItem={(task) => <TaskCard key={task.assignment.id} task={task} />} />
        </Section>
    );
}

function NoOpenTasks({ hasCompletedTasks }: { hasCompletedTasks: boolean }): ReactNode {
    const { t } = useTranslation('patientMode');
    if (!useIsTierComplete('summary')) {
        return <LoadingState />;
    }
    return hasCompletedTasks ? (
        <EmptyState icon={CircleCheck} title={t('allDone')} message={t('handBack')} />
    ) : (
        <EmptyState icon={Coffee} title={t('empty')} message={t('handBack')} />
    );
}

export function TaskListScreen(): ReactNode {
    const { t } = useTranslation(['patientMode', 'common']);
    const isFocused = useIsFocused();
    const { openTasks, completedTasks } = usePatientTasks();
    const reviewQuestionCount = useReviewPoints().length;
    const hasReview = reviewQuestionCount > 0;
    const openCount = openTasks.length + (hasReview ? 1 : 0);

    return (
        <View className="flex-1 bg-brand pt-safe">
            {Platform.OS === 'web' && (
                <Head>
                    <title>{t('common:documentTitle', { title: t('title') })}</title>
                </Head>
            )}
            {isFocused && <StatusBar style="light" />}
            {/* The key returns the list to its top, and so to the next task, after each completion. */}
            <ScrollView key={openCount} bounces={false} className="bg-background" contentContainerClassName="pb-safe">
                <GreetingPanel openCount={openCount} completedCount={completedTasks.length} />
                <View className="px-safe">
                    <View className="w-full max-w-3xl gap-4 self-center px-4 pt-4 pb-10">
                        <OpenFlagCrisisMessage />
                        {openCount === 0 ? (
                            <NoOpenTasks hasCompletedTasks={completedTasks.length > 0} />
                        ) : (
                            <Section title={t('sections.next')}>
                                {hasReview ? (
                                    <ReviewCard questionCount={reviewQuestionCount} />
                                ) : (
                                    <TaskCard task={openTasks[0]} isNext />
                                )}
                            </Section>
                        )}
                        <TaskSection title={t('sections.later')} tasks={hasReview ? openTasks : openTasks.slice(1)} />
                        <TaskSection title={t('sections.completed')} tasks={completedTasks} />
                    </View>
                </View>
            </ScrollView>
        </View>
    );
}
