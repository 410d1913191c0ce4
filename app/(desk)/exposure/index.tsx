import { NetExposureView } from '@/components/risk/NetExposureView';

export default function ExposureRoute() {
  return <NetExposureView />;
}
