export { MoodStepScreen as default } from '@/src/pregnancy/mood/MoodStepScreen';
