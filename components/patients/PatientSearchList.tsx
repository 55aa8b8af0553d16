// The searchable list of patients, on the Client tab and in every patient picker.

import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Separator } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/fields/SearchField';
import type { IDirectoryEntry } from '@/domain/patients/directory';
import { usePatientDirectory } from '@/hooks/patients/usePatientDirectory';
import { useRowListProps } from '@/hooks/ui/useRowListProps';

interface IPatientSearchListProps {
    renderEntry: (entry: IDirectoryEntry) => ReactElement;
    /** Renders a line between the search field and the list, from the entries that match the search. */
    renderToolbar?: (entries: IDirectoryEntry[]) => ReactNode;
    /** Scrolls with the rows. */
    header?: ReactElement;
}

const MatchList = memo(function MatchList({
    entries,
    renderEntry,
    header,
}: Pick<IPatientSearchListProps, 'renderEntry' | 'header'> & { entries: IDirectoryEntry[] }): ReactNode {
    const rowListProps = useRowListProps();
    const { t } = useTranslation('patients');
    if (entries.length === 0) {
        return (
            <View className="px-4">
                <EmptyNote message={t('noMatches')} />
            </View>
        );
    }
    return (
        <FlashList
            {...rowListProps}
            data={entries}
            keyExtractor={({ patient }) => patient.id}
            renderItem={({ item }) => renderEntry(item)}
            ListHeaderComponent={header}
            ItemSeparatorComponent={Separator}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
});

export function PatientSearchList({ renderEntry, renderToolbar, header }: IPatientSearchListProps): ReactNode {
    const { t } = useTranslation('patients');
    const [query, setQuery] = useState('');
    const entries = usePatientDirectory(query);
    return (
        <View className="flex-1 gap-2">
            <View className="gap-2 px-4 pt-1">
                <SearchField label={t('search')} value={query} onChange={setQuery} />
                {renderToolbar?.(entries)}
            </View>
            <MatchList entries={entries} renderEntry={renderEntry} header={header} />
        </View>
    );
}
