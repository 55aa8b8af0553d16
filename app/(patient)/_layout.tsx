import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';

export default function PatientLayout(): ReactNode {
    return (
        <OverlayProvider>
            <Stack screenOptions={{ headerShown: false }} />
        </OverlayProvider>
    );
}
