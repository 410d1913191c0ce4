import { useLocalSearchParams } from 'expo-router';
import { NotFoundView } from '@/components/shell/DeadEnds';
import { BreakdownView } from '@/components/status/BreakdownView';
import { FIGURES } from '@/domain/status/totals';

export default function BreakdownRoute() {
  const params = useLocalSearchParams<{ figure: string }>();
  const figure = FIGURES.find((name) => name === params.figure);
  return figure ? <BreakdownView figure={figure} /> : <NotFoundView />;
}
