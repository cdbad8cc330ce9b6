export { MoodScreen as default } from '@/src/pregnancy/mood/MoodScreen';
