export { AdminStack as default } from '@/components/layout/AdminStack';
