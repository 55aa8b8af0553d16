// A row that counts what happened in a visit and opens its summary.

import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatPatientName } from '@/domain/patients/name';
import type { IVisitOverview } from '@/domain/teachBack/visitSummary';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

export function VisitRow({
    overview,
    hasPatientName,
}: {
    overview: IVisitOverview;
    hasPatientName: boolean;
}): ReactNode {
    const { t } = useTranslation('teachBack');
    const router = useRouter();
    const today = useToday();
    const { formatRelativeDate, formatTime } = useFormatters();
    const { visit, patient, finishedCount, missedCount, reviewedCount } = overview;
    const name = formatPatientName(patient);
    const startText = t('cards.time', {
        date: formatRelativeDate(visit.startedAt, today),
        time: formatTime(visit.startedAt),
    });
    const heading = hasPatientName
        ? { title: name, subtitle: startText, leading: <Avatar name={name} /> }
        : { title: startText };
    return (
        <ListRow {...heading} onPress={() => router.push(`/visits/${visit.id}`)}>
            <View className="mt-1 flex-row flex-wrap gap-1.5">
                {finishedCount > 0 && (
                    <Badge tone="success" icon={CircleCheck} label={t('cards.finished', { count: finishedCount })} />
                )}
                {reviewedCount > 0 && (
                    <Badge tone="accent" icon={Lightbulb} label={t('cards.reviewed', { count: reviewedCount })} />
                )}
                {missedCount > 0 && (
                    <Badge tone="warning" icon={CircleX} label={t('cards.missed', { count: missedCount })} />
                )}
                {visit.endedAt === null && visit.reviewedAt === null && <Badge label={t('cards.notEnded')} />}
            </View>
        </ListRow>
    );
}
