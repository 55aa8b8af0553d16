export { RecentlyDeletedScreen as default } from '@/components/settings/RecentlyDeletedScreen';
