export { FindView as default } from '@/components/find/FindView';
