export { NegativeAccountsView as default } from '@/components/risk/NegativeAccountsView';
