import { useLocalSearchParams } from 'expo-router';
import { AccountView } from '@/components/account/AccountView';

export default function AccountRoute() {
  return <AccountView id={useLocalSearchParams<{ id: string }>().id} />;
}
