export { FloatingTabs as default } from '@/components/navigation/FloatingTabs';
