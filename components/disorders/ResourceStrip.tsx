// The Activities, Videos and Documents buttons, with the choice of the disorder whose resources they list.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SelectSheet } from '@/components/ui/fields/SelectField';
import { Icon } from '@/components/ui/Icon';
import { RESOURCE_FORMAT_ICONS } from '@/components/ui/ResourceFormat';
import type { TResourceType } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';
import { RESOURCE_TYPES } from '@/domain/tables/libraryTables';
import { useResourceCounts, useSortedDisorders } from '@/hooks/disorders/useLibrary';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

const TYPE_ICONS = {
    activity: RESOURCE_FORMAT_ICONS.exercise,
    video: RESOURCE_FORMAT_ICONS.video,
    document: RESOURCE_FORMAT_ICONS.pdf,
};

const getTileStyles = tv({
    slots: { tile: 'min-w-[27%] grow gap-1 rounded-2xl border px-2.5 py-3 active:opacity-80', text: '' },
    variants: {
        isNarrow: { true: { tile: 'w-full flex-row items-center justify-between px-4 py-1' } },
        isSelected: {
            true: { tile: 'border-accent bg-accent', text: 'text-accent-foreground' },
            false: { tile: 'border-border bg-surface hover:bg-default' },
        },
    },
});

interface IDisorderScopeProps {
    disorder: TRecord<'disorders'> | undefined;
    onSelectDisorder: (disorderId: string | null) => void;
}

interface IResourceStripProps extends IDisorderScopeProps {
    type: TResourceType | null;
    onSelectType: (type: TResourceType | null) => void;
}

function DisorderScopeButton({ disorder, onSelectDisorder }: IDisorderScopeProps): ReactNode {
    const { t } = useTranslation('disorders');
    const [isOpen, setIsOpen] = useState(false);
    const disorders = useSortedDisorders();
    return (
        <>
            <Pressable
                role="button"
                onPress={() => setIsOpen(true)}
                className="min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-lg py-2 active:opacity-70"
            >
                <AppText variant="small" tone="muted" className="shrink">
                    {t('strip.scope')}{' '}
                    <AppText variant="label" tone="accent">
                        {disorder?.name ?? t('strip.allDisorders')}
                    </AppText>
                </AppText>
                <Icon icon={ChevronDown} color="accent" size={16} />
            </Pressable>
            {isOpen && (
                <SelectSheet<string | null>
                    label={t('strip.scopeTitle')}
                    options={[
                        { value: null, label: t('strip.allDisorders') },
                        ...disorders.map(({ id, name }) => ({ value: id, label: name })),
                    ]}
                    value={disorder?.id ?? null}
                    onChange={onSelectDisorder}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

export function ResourceStrip({ type: selectedType, onSelectType, ...scopeProps }: IResourceStripProps): ReactNode {
    const { t } = useTranslation('disorders');
    const isNarrow = useLayoutSize() === 'narrow';
    const counts = useResourceCounts(scopeProps.disorder?.id ?? null);
    return (
        <View className="-mb-2">
            <View className="flex-row flex-wrap gap-2">
                {RESOURCE_TYPES.map((type) => {
                    const isSelected = type === selectedType;
                    const styles = getTileStyles({ isSelected, isNarrow });
                    return (
                        <Pressable
                            key={type}
                            role="button"
                            aria-expanded={isSelected}
                            onPress={() => onSelectType(isSelected ? null : type)}
                            className={styles.tile()}
                        >
                            <AppText variant="label" className={styles.text()}>
                                {t(`types.${type}`)}
                            </AppText>
                            <View className="flex-row items-center justify-between gap-2">
                                <AppText variant="title" className={styles.text()}>
                                    {counts[type]}
                                </AppText>
                                <Icon
                                    icon={TYPE_ICONS[type]}
                                    color={isSelected ? 'accent-foreground' : 'accent'}
                                    size={22}
                                />
                            </View>
                        </Pressable>
                    );
                })}
            </View>
            <DisorderScopeButton {...scopeProps} />
        </View>
    );
}

export function ResourceListHeading({ type, onClose }: { type: TResourceType; onClose: () => void }): ReactNode {
    const { t } = useTranslation(['disorders', 'common']);
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="heading" headingLevel={2}>
                {t(`types.${type}`)}
            </AppText>
            <Button
                variant="ghost"
                size="sm"
                icon={X}
                label={t('common:actions.close')}
                onPress={onClose}
                className="-mr-2"
            />
        </View>
    );
}
