export { QuestionScreen as default } from '@/src/pregnancy/questions/QuestionScreen';
