// Home's card of the visits that the clinician has not gone over yet.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitRow } from '@/components/teach-back/VisitRow';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { listUnreviewedVisits, VISIT_OVERVIEW_TABLES } from '@/domain/teachBack/visitSummary';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

export function VisitCardList(): ReactNode {
    const { t } = useTranslation('teachBack');
    const overviews = useRecordQuery(['unreviewedVisits'], listUnreviewedVisits, { tables: VISIT_OVERVIEW_TABLES });
    if (overviews.length === 0) {
        return null;
    }
    return (
        <Section title={t('cards.title')}>
            <CappedList
                items={overviews}
                initialCount={3}
                container={ListCard}
                renderItem={(overview) => <VisitRow key={overview.visit.id} overview={overview} hasPatientName />}
            />
        </Section>
    );
}
