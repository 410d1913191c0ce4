import { MarginWatchView } from '@/components/risk/MarginWatchView';

export default function MarginWatchRoute() {
  return <MarginWatchView />;
}
