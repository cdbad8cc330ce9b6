export { PlainWordsScreen as default } from '@/src/privacy/PlainWordsScreen';
