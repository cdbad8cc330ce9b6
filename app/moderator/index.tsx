export { ModeratorHomeScreen as default } from '@/src/moderation/home/ModeratorHomeScreen';
