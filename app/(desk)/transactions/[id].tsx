import { useLocalSearchParams } from 'expo-router';
import { TransactionView } from '@/components/transaction/TransactionView';

export default function TransactionRoute() {
  return <TransactionView id={useLocalSearchParams<{ id: string }>().id} />;
}
