// The virtualized list of an import's rows, with a filter by status.

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PreviewRow } from '@/components/transfer/import/PreviewRow';
import { FilterChips } from '@/components/ui/FilterChips';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';
import { countByStatus, ROW_STATUSES, type IPreviewRow } from '@/domain/transfer/preview';
import { useRowListProps } from '@/hooks/ui/useRowListProps';

const FILTERS = ['all', ...ROW_STATUSES] as const;
/** By default FlashList scrolls to keep a row in view when the filter changes. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface IPreviewListProps {
    rows: IPreviewRow[];
    onToggleRow: (row: IPreviewRow) => void;
    onEditRow: (row: IParsedRow) => void;
}

export function PreviewList({ rows, onToggleRow, onEditRow }: IPreviewListProps): ReactNode {
    const rowListProps = useRowListProps();
    const { t } = useTranslation('transfer');
    const [chosenFilter, setChosenFilter] = useState<(typeof FILTERS)[number]>('all');
    const counts = useMemo(() => ({ all: rows.length, ...countByStatus(rows) }), [rows]);
    // Fixing the last row that needs it empties the chosen filter.
    const filter = counts[chosenFilter] > 0 ? chosenFilter : 'all';
    const visibleRows = useMemo(
        () => (filter === 'all' ? rows : rows.filter(({ status }) => status === filter)),
        [rows, filter],
    );
    const filterOptions = FILTERS.filter((value) => counts[value] > 0).map((value) => ({
        value,
        label: t('preview.filterOption', { label: t(`statuses.${value}`), rowCount: counts[value] }),
    }));

    return (
        <FlashList
            {...rowListProps}
            data={visibleRows}
            keyExtractor={({ row }) => row.source.importKey}
            getItemType={({ status }) => status}
            renderItem={({ item }) => <PreviewRow {...item} onToggle={onToggleRow} onEdit={onEditRow} />}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            ListHeaderComponent={
                <View className="px-4 pt-2 pb-4">
                    <FilterChips
                        label={t('preview.filter')}
                        options={filterOptions}
                        value={filter}
                        onChange={setChosenFilter}
                    />
                </View>
            }
        />
    );
}
