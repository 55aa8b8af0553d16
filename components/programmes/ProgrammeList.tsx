// A card of programmes, each with its size and length.

import { useRouter } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { TProgramme } from '@/domain/programmes/programmes';
import { useProgrammeSizeText } from '@/hooks/programmes/useProgrammeSizeText';

function ProgrammeRow({ programme }: { programme: TProgramme }): ReactNode {
    const router = useRouter();
    return (
        <ListRow
            title={programme.name}
            subtitle={useProgrammeSizeText(programme)}
            leading={<IconTile icon={Route} />}
            onPress={() => router.push(`/programmes/${programme.id}`)}
        >
            <SyncStateIcon table="programmes" id={programme.id} hasLabel isHiddenWhenSynced />
        </ListRow>
    );
}

export function ProgrammeList({ programmes }: { programmes: TProgramme[] }): ReactNode {
    return (
        <ListCard>
            {programmes.map((programme) => (
                <ProgrammeRow key={programme.id} programme={programme} />
            ))}
        </ListCard>
    );
}
