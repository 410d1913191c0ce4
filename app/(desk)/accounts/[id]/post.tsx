import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { PostingView } from '@/components/posting/PostingView';
import { POSTING_TYPES } from '@/domain/records/history';

export default function PostingRoute() {
  const { id, type, amount, settles } = useLocalSearchParams<{
    id: string;
    type?: string;
    amount?: string;
    settles?: string;
  }>();
  const start = {
    type: POSTING_TYPES.find((name) => name === type),
    amount,
    settles: settles === 'true',
  };
  return (
    <Permitted to="post">
      <PostingView accountId={id} start={start} />
    </Permitted>
  );
}
