// Home's patients, under their three filters.

import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { PatientCard } from '@/components/home/PatientCard';
import { AppText } from '@/components/ui/AppText';
import { FilterChips } from '@/components/ui/FilterChips';
import { HOME_FILTERS, type ICaseload, type THomeFilter } from '@/domain/home/caseload';
import { useStartPatientMode } from '@/hooks/patientMode/useStartPatientMode';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useRowListProps } from '@/hooks/ui/useRowListProps';

interface IPatientCardListProps {
    caseload: ICaseload;
    /** Scrolls with the list, above its filters. */
    header: ReactNode;
}

export function PatientCardList({ caseload, header }: IPatientCardListProps): ReactNode {
    const { t } = useTranslation('home');
    const [filter, setFilter] = useState<THomeFilter>('all');
    const listedFilter = useDeferredValue(filter);
    const entries = caseload.entriesByFilter[listedFilter];
    const isHistoryLoaded = useIsTierComplete('bulk');
    const startPatientMode = useStartPatientMode();
    const rowListProps = useRowListProps();

    const listHeader = (
        <View className="gap-5 px-4 pt-2 pb-3">
            {header}
            <View className="gap-3">
                <AppText variant="heading" headingLevel={2}>
                    {t('counters.patientCount')}
                </AppText>
                <FilterChips
                    label={t('filterLabel')}
                    options={HOME_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                    value={filter}
                    onChange={setFilter}
                />
                {!isHistoryLoaded && (
                    <AppText variant="small" tone="muted" role="status">
                        {t('historyLoading')}
                    </AppText>
                )}
                {entries.length === 0 && listedFilter !== 'all' && (
                    <EmptyNote message={t(`filterEmpty.${listedFilter}`)} />
                )}
            </View>
        </View>
    );
    return (
        <FlashList
            {...rowListProps}
            data={entries}
            keyExtractor={({ patient }) => patient.id}
            renderItem={({ item }) => <PatientCard entry={item} onStartPatientMode={startPatientMode} />}
            ListHeaderComponent={listHeader}
            ListFooterComponent={<View className="h-4" />}
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}
