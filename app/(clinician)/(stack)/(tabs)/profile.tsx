// The Profile tab.

export { ProfileTabScreen as default } from '@/components/profile/ProfileTabScreen';
