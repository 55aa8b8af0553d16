// The top-level places of the clinician's app, in the order that the tab bar and the drawer list them.

import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

export const TAB_DESTINATIONS = [
    { key: 'home', href: '/', icon: House, routeName: 'index' },
    { key: 'disorders', href: '/disorders', icon: BookOpenText, routeName: 'disorders' },
    { key: 'clients', href: '/clients', icon: UsersRound, routeName: 'clients' },
    { key: 'profile', href: '/profile', icon: SquareUserRound, routeName: 'profile' },
] as const;

export const DESTINATION_GROUPS = [
    TAB_DESTINATIONS,
    [
        { key: 'library', href: '/library', icon: LibraryBig },
        { key: 'programmes', href: '/programmes', icon: Route },
        { key: 'measures', href: '/measures', icon: Ruler },
    ],
    [
        { key: 'transfer', href: '/transfer', icon: ArrowDownUp },
        { key: 'sync', href: '/sync-status', icon: RefreshCw },
        { key: 'settings', href: '/settings', icon: Settings },
    ],
] as const;

export type TDestination = (typeof DESTINATION_GROUPS)[number][number];

const PARENT_HREFS: Partial<Record<string, TDestination['href']>> = {
    patients: '/clients',
    resources: '/disorders',
    visits: '/',
};

/** Returns the `href` of the destination that the page at `pathname` belongs to. */
export function getActiveHref(pathname: string): string {
    const firstSegment = pathname.split('/')[1];
    return PARENT_HREFS[firstSegment] ?? `/${firstSegment}`;
}
