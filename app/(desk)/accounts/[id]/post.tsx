import { useLocalSearchParams } from 'expo-router';
import { PostingView } from '@/components/posting/PostingView';
import { POSTING_TYPES } from '@/domain/records/history';

export default function PostingRoute() {
  const { id, type, amount, bookOnly } = useLocalSearchParams<{
    id: string;
    type?: string;
    amount?: string;
    bookOnly?: string;
  }>();
  const start = {
    type: POSTING_TYPES.find((name) => name === type),
    amount,
    bookOnly: bookOnly === 'true',
  };
  return <PostingView accountId={id} start={start} />;
}
