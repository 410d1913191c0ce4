export { SignInView as default } from '@/components/session/SignInView';
