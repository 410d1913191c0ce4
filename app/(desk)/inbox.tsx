export { InboxView as default } from '@/components/approvals/InboxView';
