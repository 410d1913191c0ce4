export { NetExposureView as default } from '@/components/risk/NetExposureView';
