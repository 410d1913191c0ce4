export { ReportsView as default } from '@/components/reports/ReportsView';
