// What happened in one visit: what was finished, the teach-back of each missed question, and the education note.

import { useLocalSearchParams, useRouter } from 'expo-router';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { NotFoundPage } from '@/components/feedback/NotFoundPage';
import { Notice } from '@/components/feedback/Notice';
import { RiskFlagList } from '@/components/questionnaires/RiskFlagList';
import { RecordsLoadingState } from '@/components/sync/RecordsLoadingState';
import { FinishedSection } from '@/components/teach-back/FinishedSection';
import { PointCard } from '@/components/teach-back/PointCard';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Page } from '@/components/ui/layout/Page';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatPatientName } from '@/domain/patients/name';
import { buildVisitDismissal } from '@/domain/teachBack/visits';
import { getVisitSummary, type IVisitSummary } from '@/domain/teachBack/visitSummary';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useRecordMutation } from '@/hooks/records/useRecordMutation';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useEducationNote } from '@/hooks/teachBack/useEducationNote';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useErrorToast } from '@/hooks/useErrorToast';

function VisitPage({ summary, isLoaded }: { summary: IVisitSummary; isLoaded: boolean }): ReactNode {
    const { t } = useTranslation(['teachBack', 'common']);
    const router = useRouter();
    const goBack = useGoBack();
    const onError = useErrorToast();
    const { formatDateTime } = useFormatters();
    const { noteText, copyNote } = useEducationNote(summary);
    const dismissal = useRecordMutation(buildVisitDismissal);
    const { visit, patient, finishedItems, points } = summary;
    const name = formatPatientName(patient);

    const footerButtons = (
        <View className="flex-row flex-wrap gap-2">
            <Button
                variant="secondary"
                icon={ClipboardCopy}
                label={t('note.copy')}
                onPress={copyNote}
                className="grow"
            />
            <Button
                label={t('common:actions.done')}
                isBusy={dismissal.isPending}
                onPress={() => dismissal.mutate(visit.id, { onSuccess: goBack, onError })}
                className="min-w-28 grow"
            />
        </View>
    );
    return (
        <Page title={t('visit.title')} subtitle={name} footer={<ActionBar>{footerButtons}</ActionBar>}>
            <RiskFlagList patientId={patient.id} />
            <ListCard>
                <ListRow
                    title={name}
                    subtitle={formatDateTime(visit.startedAt)}
                    leading={<Avatar name={name} />}
                    onPress={() => router.push(`/patients/${patient.id}`)}
                />
            </ListCard>
            {!isLoaded && <Notice message={t('visit.scoresLoading')} />}
            <FinishedSection items={finishedItems} />
            <Section
                title={t('visit.points')}
                description={points.length > 0 ? t('visit.pointsDescription') : undefined}
            >
                {points.length === 0 && <EmptyNote message={t('visit.noPoints')} />}
                {points.map((visitPoint) => (
                    <PointCard key={visitPoint.point.id} {...visitPoint} />
                ))}
            </Section>
            <Section title={t('note.title')}>
                <Card className="bg-surface-secondary">
                    <AppText variant="small" selectable>
                        {noteText}
                    </AppText>
                </Card>
            </Section>
        </Page>
    );
}

export function VisitScreen(): ReactNode {
    const { t } = useTranslation('teachBack');
    const { visitId } = useLocalSearchParams<{ visitId: string }>();
    const summary = useRecordQuery(['visitSummary', visitId], (records) => getVisitSummary(visitId, records));
    const isLoaded = useIsTierComplete('bulk');
    if (summary) {
        return <VisitPage summary={summary} isLoaded={isLoaded} />;
    }
    if (isLoaded) {
        return <NotFoundPage title={t('visit.notFoundTitle')} />;
    }
    return (
        <Page title={t('visit.title')}>
            <RecordsLoadingState />
        </Page>
    );
}
