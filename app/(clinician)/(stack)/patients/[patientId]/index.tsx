// A patient's Profile.

export { ProfileRouteScreen as default } from '@/components/profile/ProfilePage';
