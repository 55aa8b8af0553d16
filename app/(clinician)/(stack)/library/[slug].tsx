// Previews a starter topic.

export { StarterTopicScreen as default } from '@/components/starter/StarterTopicScreen';
