// A starter video, which plays in a sheet.

import { useState, type ReactNode } from 'react';

import { ScrollableState } from '@/components/feedback/ScrollableState';
import { UnsavedResourceViewer } from '@/components/resources/UnsavedResourceViewer';
import { StarterRequestState } from '@/components/starter/StarterRequestState';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import type { TStarterVideo } from '@/domain/api/starter';
import type { TLanguage } from '@/domain/languages';
import { useStarterVideo } from '@/hooks/starter/useStarterLibrary';

interface ITopicVideoProps {
    video: TStarterVideo;
    language: TLanguage;
}

function TopicVideoPlayer({ video, language }: ITopicVideoProps): ReactNode {
    const { data: resource, error, refetch } = useStarterVideo(video);
    if (!resource) {
        return (
            <ScrollableState>
                <StarterRequestState error={error} onRetry={refetch} />
            </ScrollableState>
        );
    }
    return <UnsavedResourceViewer language={language} fields={{ ...resource.fields, ...resource.text[language] }} />;
}

export function TopicVideoRow({ video, language }: ITopicVideoProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const { title, description } = video[language];
    return (
        <>
            <ListRow
                title={title}
                subtitle={description}
                leading={<ResourceFormatIcon format="video" />}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={title} layout="fill" onClose={() => setIsOpen(false)}>
                    <TopicVideoPlayer video={video} language={language} />
                </Sheet>
            )}
        </>
    );
}
