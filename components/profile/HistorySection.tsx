// The timeline of what has happened in a patient's care.

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CappedList } from '@/components/ui/CappedList';
import { Card } from '@/components/ui/Card';
import { Icon, type TIcon } from '@/components/ui/Icon';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { Section } from '@/components/ui/Section';
import { buildHistoryErrorToggle, isHistoryAction, listHistory } from '@/domain/history';
import type { TRecord } from '@/domain/tables';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useFormatters } from '@/hooks/ui/useFormatters';

type THistoryEvent = TRecord<'historyEvents'>;

const INITIAL_EVENT_COUNT = 5;

const KIND_ICONS: Record<THistoryEvent['kind'], TIcon> = {
    disorder_assigned: Stethoscope,
    activity_completed: CircleCheck,
    plan_updated: Target,
    appointment: CalendarDays,
    assessment: ClipboardList,
};

/** An event that an API client wrote has no `detail`, and shows its `summary`. */
function useEventText({ detail, summary }: THistoryEvent): { heading: string; detailText: string } {
    const { t } = useTranslation('history');
    const { formatDateTime, formatNumber, formatPercent } = useFormatters();
    if (!detail || !isHistoryAction(detail.action)) {
        return { heading: summary, detailText: '' };
    }
    const detailParts = [
        detail.title,
        detail.scorePct !== undefined && formatPercent(detail.scorePct),
        detail.score !== undefined && t('score', { score: formatNumber(detail.score) }),
        detail.startsAt && t('scheduledFor', { dateTime: formatDateTime(detail.startsAt) }),
    ];
    return { heading: t(`actions.${detail.action}`), detailText: detailParts.filter(Boolean).join(' · ') };
}

interface ITimelineItemProps {
    event: THistoryEvent;
    isLast: boolean;
    onToggleError: () => void;
}

function TimelineItem({ event, isLast, onToggleError }: ITimelineItemProps): ReactNode {
    const { t } = useTranslation('history');
    const { formatDateTime } = useFormatters();
    const { heading, detailText } = useEventText(event);
    const { enteredInError } = event;
    const textClassName = enteredInError ? 'text-muted line-through' : undefined;
    const toggleAction = enteredInError
        ? { label: t('unmarkError'), icon: RotateCcw }
        : { label: t('markError'), description: t('markErrorHint'), icon: CircleSlash };
    return (
        <View role="listitem" className="flex-row gap-3">
            <View className="items-center">
                <View className="size-9 items-center justify-center rounded-full bg-accent-soft">
                    <Icon icon={KIND_ICONS[event.kind]} color="accent" size={18} />
                </View>
                {!isLast && <View className="w-0.5 flex-1 bg-separator" />}
            </View>
            <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-4'}`}>
                <AppText variant="strong" className={textClassName}>
                    {heading}
                </AppText>
                {detailText !== '' && (
                    <AppText variant="small" className={textClassName}>
                        {detailText}
                    </AppText>
                )}
                <AppText variant="caption" tone="muted">
                    {formatDateTime(event.at)}
                </AppText>
                {enteredInError && <Badge label={t('enteredInError')} />}
            </View>
            <View className="-mt-1 -mr-2">
                <ActionMenu title={heading} actions={[{ ...toggleAction, onPress: onToggleError }]} />
            </View>
        </View>
    );
}

function Timeline({ children }: { children: ReactNode }): ReactNode {
    return (
        <Card role="list" className="gap-0">
            {children}
        </Card>
    );
}

export const HistorySection = memo(function HistorySection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('history');
    const isLoaded = useIsTierComplete('bulk');
    const saveErrorToggle = useUndoableSave(buildHistoryErrorToggle);
    const events = useRecordQuery(['history', patientId], (records) => listHistory(patientId, records), {
        rootId: patientId,
        tables: ['historyEvents'],
    });
    return (
        <Section title={t('title')}>
            {!isLoaded && <EmptyNote message={t('loading')} />}
            {isLoaded && events.length === 0 && <EmptyNote message={t('empty')} />}
            {events.length > 0 && (
                <CappedList
                    items={events}
                    initialCount={INITIAL_EVENT_COUNT}
                    container={Timeline}
                    renderItem={(event, index, visibleEvents) => (
                        <TimelineItem
                            key={event.id}
                            event={event}
                            isLast={index === visibleEvents.length - 1}
                            onToggleError={() => void saveErrorToggle(event, t('updated'))}
                        />
                    )}
                />
            )}
        </Section>
    );
});
