export { LogScreen as default } from '@/src/moderation/LogScreen';
