export { JobScreen as default } from '@/src/crew/JobScreen';
