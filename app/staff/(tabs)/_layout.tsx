export { StaffTabs as default } from '@/src/staff/StaffTabs';
