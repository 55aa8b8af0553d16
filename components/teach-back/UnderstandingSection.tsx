// Profile's view of what a patient understood: first against best score, open points, and past visits.

import { useRouter } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitRow } from '@/components/teach-back/VisitRow';
import { AppText } from '@/components/ui/AppText';
import { CappedList } from '@/components/ui/CappedList';
import { Card, ListCard } from '@/components/ui/Card';
import { PairedBarChart } from '@/components/ui/charts/PairedBarChart';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { localizeRecord } from '@/domain/resources/content';
import { listOpenPoints, OPEN_POINT_TABLES, type IOpenPoint } from '@/domain/teachBack/points';
import { listDisorderScores } from '@/domain/teachBack/understanding';
import { listPatientVisits, VISIT_OVERVIEW_TABLES } from '@/domain/teachBack/visitSummary';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';

const QUERIED_TABLES = [...OPEN_POINT_TABLES, ...VISIT_OVERVIEW_TABLES, 'assignments', 'activityResults'] as const;

interface ITitledListProps<TItem> {
    title: string;
    items: TItem[];
    renderItem: (item: TItem) => ReactNode;
}

function TitledList<TItem>({ title, items, renderItem }: ITitledListProps<TItem>): ReactNode {
    if (items.length === 0) {
        return null;
    }
    return (
        <>
            <AppText variant="label" tone="muted" headingLevel={3} className="-mb-1">
                {title}
            </AppText>
            <CappedList items={items} initialCount={3} container={ListCard} renderItem={renderItem} />
        </>
    );
}

function OpenPointRow({ point, question }: IOpenPoint): ReactNode {
    const { t } = useTranslation('teachBack');
    const router = useRouter();
    return (
        <ListRow
            title={localizeRecord(question, useLanguage()).prompt}
            subtitle={point.outcome ? t(`outcomes.${point.outcome}`) : t('point.notRecorded')}
            leading={<IconTile icon={RotateCcw} tone="warning" />}
            onPress={() => router.push(`/visits/${point.visitId}`)}
        />
    );
}

export function UnderstandingSection({ patientId }: { patientId: string }): ReactNode {
    const { t } = useTranslation('teachBack');
    const { formatPercent } = useFormatters();
    const language = useLanguage();
    const { disorderScores, openPoints, visits } = useRecordQuery(
        ['understanding', patientId],
        (records) => ({
            disorderScores: listDisorderScores(patientId, records),
            openPoints: listOpenPoints(patientId, records),
            visits: listPatientVisits(patientId, records),
        }),
        { tables: QUERIED_TABLES },
    );
    if (disorderScores.length === 0 && visits.length === 0) {
        return null;
    }
    return (
        <Section title={t('understanding.title')}>
            {disorderScores.length > 0 && (
                <Card>
                    <PairedBarChart
                        label={t('understanding.chart')}
                        seriesLabels={[t('understanding.first'), t('understanding.best')]}
                        groups={disorderScores.map(({ disorder, firstScorePct, bestScorePct }) => ({
                            label: localizeRecord(disorder, language).name,
                            values: [firstScorePct, bestScorePct],
                        }))}
                        max={100}
                        formatValue={formatPercent}
                    />
                </Card>
            )}
            <TitledList
                title={t('understanding.openPoints')}
                items={openPoints}
                renderItem={(openPoint) => <OpenPointRow key={openPoint.point.id} {...openPoint} />}
            />
            <TitledList
                title={t('understanding.visits')}
                items={visits}
                renderItem={(overview) => (
                    <VisitRow key={overview.visit.id} overview={overview} hasPatientName={false} />
                )}
            />
        </Section>
    );
}
