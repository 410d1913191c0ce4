export { StatusView as default } from '@/components/status/StatusView';
