export { UnitsScreen as default } from '@/src/settings/UnitsScreen';
