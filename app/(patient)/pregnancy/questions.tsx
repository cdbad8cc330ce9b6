export { QuestionsScreen as default } from '@/src/pregnancy/questions/QuestionsScreen';
