export { QuotesView as default } from '@/components/quotes/QuotesView';
