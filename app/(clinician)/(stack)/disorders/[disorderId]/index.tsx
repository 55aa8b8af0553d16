// A disorder's details and resources.

export { DisorderDetailScreen as default } from '@/components/disorders/DisorderDetail';
