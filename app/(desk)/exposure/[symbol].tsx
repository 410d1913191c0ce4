import { HoldersView } from '@/components/risk/HoldersView';
import { useSymbolParam } from '@/hooks/quotes/useSymbolParam';

export default function HoldersRoute() {
  return <HoldersView symbol={useSymbolParam()} />;
}
