// The dialog behind `useConfirm`.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useOverlayStore } from '@/hooks/ui/useOverlayStore';

export function ConfirmDialog(): ReactNode {
    const { t } = useTranslation();
    const store = useOverlayStore();
    const options = useStore(store, (state) => state.confirmation?.options);
    // In large text the message scrolls under the buttons.
    const separatorClassName = useLayoutSize() === 'narrow' ? 'border-t border-separator' : '';
    if (!options) {
        return null;
    }
    const { resolveConfirmation } = store.getState();
    return (
        <ModalLayer role="alertdialog" label={options.title} onDismiss={() => resolveConfirmation(false)}>
            <View className="max-h-[85%] w-[90%] max-w-md overflow-hidden rounded-3xl border border-border bg-overlay">
                <ScrollView
                    alwaysBounceVertical={false}
                    className="web:-outline-offset-4 web:rounded-3xl"
                    contentContainerClassName="gap-2 px-6 pt-6 pb-3"
                    {...FOCUSABLE_SCROLL_PROPS}
                >
                    <AppText variant="heading" headingLevel={2}>
                        {options.title}
                    </AppText>
                    {options.message ? <AppText tone="muted">{options.message}</AppText> : null}
                </ScrollView>
                <View className={`flex-row flex-wrap gap-3 px-6 pt-3 pb-6 ${separatorClassName}`}>
                    <Button
                        variant="outline"
                        label={options.cancelLabel ?? t('actions.cancel')}
                        onPress={() => resolveConfirmation(false)}
                        className="grow"
                    />
                    <Button
                        variant={options.isDestructive ? 'danger' : 'primary'}
                        label={options.confirmLabel}
                        onPress={() => resolveConfirmation(true)}
                        className="grow"
                    />
                </View>
            </View>
        </ModalLayer>
    );
}
