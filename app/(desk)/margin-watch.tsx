export { MarginWatchView as default } from '@/components/risk/MarginWatchView';
