export { LogView as default } from '@/components/log/LogView';
