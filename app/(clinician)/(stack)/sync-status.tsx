export { SyncStatusScreen as default } from '@/components/sync/SyncStatusScreen';
