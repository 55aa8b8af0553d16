// Any address that matches no route.

export { NotFoundPage as default } from '@/components/feedback/NotFoundPage';
