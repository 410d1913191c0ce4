import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { SignOffView } from '@/components/signOff/SignOffView';

export default function SignOffRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="sign-off">
      <SignOffView officeId={id} />
    </Permitted>
  );
}
