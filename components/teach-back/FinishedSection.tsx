// What the patient finished in a visit, with the score of each quiz.

import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBadge } from '@/components/activities/ScoreBadge';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { Section } from '@/components/ui/Section';
import { selectBestResult } from '@/domain/activities/results';
import { localizeRecord } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';
import type { IFinishedItem } from '@/domain/teachBack/visitSummary';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';

function FinishedRow({ resource, quizResults, isEnteredInError }: IFinishedItem): ReactNode {
    const { t } = useTranslation(['teachBack', 'activities', 'common', 'history']);
    const { formatPercent } = useFormatters();
    const { title } = localizeRecord(resource, useLanguage());
    const format = getResourceFormat(resource);
    const bestResult = selectBestResult(quizResults);
    const details = [
        t(`common:resourceFormats.${format}`),
        quizResults.length > 1 &&
            t('visit.attempts', { count: quizResults.length, score: formatPercent(quizResults[0].scorePct) }),
    ];
    return (
        <ListRow
            title={title}
            subtitle={details.filter(Boolean).join(' · ')}
            leading={<ResourceFormatIcon format={format} />}
        >
            {bestResult && <ScoreBadge result={bestResult} />}
            {isEnteredInError && <Badge icon={Ban} label={t('history:enteredInError')} />}
        </ListRow>
    );
}

export function FinishedSection({ items }: { items: IFinishedItem[] }): ReactNode {
    const { t } = useTranslation('teachBack');
    return (
        <Section title={t('visit.finished')}>
            {items.length === 0 ? (
                <EmptyNote message={t('visit.nothingFinished')} />
            ) : (
                <ListCard>
                    {items.map((item) => (
                        <FinishedRow key={item.assignmentId} {...item} />
                    ))}
                </ListCard>
            )}
        </Section>
    );
}
