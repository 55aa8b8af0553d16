// The Disorder tab's list. Its controls scroll with it, which leaves room for rows on a small screen or with large text.

import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { ResourceRow } from '@/components/resources/ResourceRow';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { TLibraryRow } from '@/domain/disorders/libraryRows';
import type { TRecord } from '@/domain/tables';
import { useRowListProps } from '@/hooks/ui/useRowListProps';
import { mergeClassNames } from '@/styles/classNames';

interface IDisorderRowProps {
    disorder: TRecord<'disorders'>;
    resourceCount: number;
    isSelected: boolean;
    onSelect: (disorderId: string) => void;
}

interface ILibraryListProps {
    rows: TLibraryRow[];
    selectedDisorderId: string | null;
    onSelectDisorder: (disorderId: string) => void;
    emptyMessage: string;
    footer?: ReactElement;
    /** The controls above the rows. */
    children: ReactNode;
}

/** Tags are typed in either case, and headings that mix the two look unsorted. */
function capitalizeFirstLetter(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

const DisorderRow = memo(function DisorderRow({
    disorder,
    resourceCount,
    isSelected,
    onSelect,
}: IDisorderRowProps): ReactNode {
    const { t } = useTranslation('disorders');
    return (
        <ListRow
            title={disorder.name}
            titleLanguage={disorder.language}
            subtitle={[disorder.code, t('resourceCount', { count: resourceCount })].filter(Boolean).join(' · ')}
            trailing={<SyncStateIcon rootId={disorder.id} />}
            isSelected={isSelected}
            onPress={() => onSelect(disorder.id)}
        />
    );
});

export function LibraryList({
    rows,
    selectedDisorderId,
    onSelectDisorder,
    emptyMessage,
    footer,
    children,
}: ILibraryListProps): ReactNode {
    const rowListProps = useRowListProps();
    const { t } = useTranslation('disorders');

    function renderRow(row: TLibraryRow, index: number): ReactElement {
        if (row.kind === 'heading') {
            return (
                <AppText variant="label" tone="muted" headingLevel={2} className="px-4 pt-5 pb-2">
                    {capitalizeFirstLetter(row.label) || t('grouping.untagged')}
                </AppText>
            );
        }
        const isFirstOfGroup = rows[index - 1]?.kind === 'heading';
        const isLastOfGroup = rows[index + 1]?.kind !== row.kind;
        return (
            <View
                className={mergeClassNames(
                    'mx-4 overflow-hidden border-x border-b border-border bg-surface',
                    isFirstOfGroup && 'rounded-t-2xl border-t',
                    isLastOfGroup && 'rounded-b-2xl',
                )}
            >
                {row.kind === 'resource' ? (
                    <ResourceRow resource={row.resource} />
                ) : (
                    <DisorderRow
                        disorder={row.disorder}
                        resourceCount={row.resourceCount}
                        isSelected={row.disorder.id === selectedDisorderId}
                        onSelect={onSelectDisorder}
                    />
                )}
            </View>
        );
    }

    return (
        <FlashList
            {...rowListProps}
            data={rows}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={({ item, index }) => renderRow(item, index)}
            ListHeaderComponent={<View className="gap-3 px-4 pt-1">{children}</View>}
            ListEmptyComponent={
                <View className="p-4">
                    <EmptyNote message={emptyMessage} />
                </View>
            }
            ListFooterComponent={<View className="pb-4">{footer}</View>}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}
