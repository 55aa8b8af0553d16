// Shows the start of a long list, and the rest a page at a time.

import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

const PAGE_SIZE = 10;

interface ICappedListProps<TItem> {
    items: readonly TItem[];
    renderItem: (item: TItem, index: number, visibleItems: TItem[]) => ReactNode;
    container?: ComponentType<{ children: ReactNode }>;
    initialCount?: number;
}

export function CappedList<TItem>({
    items,
    renderItem,
    container: Container = Fragment,
    initialCount = PAGE_SIZE,
}: ICappedListProps<TItem>): ReactNode {
    const { t } = useTranslation();
    const [visibleCount, setVisibleCount] = useState(initialCount);
    const hiddenCount = items.length - visibleCount;

    return (
        <>
            <Container>{items.slice(0, visibleCount).map(renderItem)}</Container>
            {hiddenCount > 0 && (
                <Button
                    variant="ghost"
                    size="sm"
                    label={t('actions.showMore', { hiddenCount })}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
