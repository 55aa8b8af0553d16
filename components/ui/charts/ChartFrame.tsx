// Measures the room for a lazily loaded plot, and presents it to screen readers as one described image.

import { startTransition, Suspense, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InertView } from '@/components/ui/InertView';
import { Spinner } from '@/components/ui/Spinner';

interface IChartFrameProps {
    /** The chart's name, followed by each of its values in words. */
    descriptionParts: string[];
    legend: { label: string; swatchClassName: string }[];
    renderPlot: (width: number) => ReactNode;
}

export function ChartFrame({ descriptionParts, legend, renderPlot }: IChartFrameProps): ReactNode {
    const [width, setWidth] = useState(0);

    function handleLayout(event: LayoutChangeEvent): void {
        // Outside a transition, React would commit the Suspense fallback and then keep it for at least 300 ms.
        startTransition(() => setWidth(Math.floor(event.nativeEvent.layout.width)));
    }

    return (
        <View accessible role="img" aria-label={descriptionParts.join('. ')} onLayout={handleLayout}>
            <InertView isInert className="gap-3">
                <View className="min-h-[200px] justify-center">
                    <Suspense fallback={<Spinner />}>{width > 0 ? renderPlot(width) : <Spinner />}</Suspense>
                </View>
                {legend.length > 0 && (
                    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
                        {legend.map(({ label, swatchClassName }) => (
                            <View key={label} className="max-w-full flex-row items-center gap-1.5">
                                <View className={swatchClassName} />
                                <AppText variant="caption" tone="muted" className="shrink">
                                    {label}
                                </AppText>
                            </View>
                        ))}
                    </View>
                )}
            </InertView>
        </View>
    );
}
