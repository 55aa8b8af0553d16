// The Disorder tab.

export { DisorderTabScreen as default } from '@/components/disorders/DisorderTabScreen';
