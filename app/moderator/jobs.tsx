export { StuckJobsScreen as default } from '@/src/moderation/jobs/StuckJobsScreen';
