export { MedicinesScreen as default } from '@/src/reminders/MedicinesScreen';
