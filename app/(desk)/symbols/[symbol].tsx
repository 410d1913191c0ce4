import { SymbolView } from '@/components/quotes/SymbolView';
import { useSymbolParam } from '@/hooks/quotes/useSymbolParam';

export default function SymbolRoute() {
  return <SymbolView symbol={useSymbolParam()} />;
}
