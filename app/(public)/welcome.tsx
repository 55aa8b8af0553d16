import { createSignedInRoute } from '@/providers/signedInRoute';

export default createSignedInRoute('WelcomeScreen');
