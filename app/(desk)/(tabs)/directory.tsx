export { DirectoryView as default } from '@/components/directory/DirectoryView';
