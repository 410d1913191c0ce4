export { NotFoundView as default } from '@/components/shell/DeadEnds';
