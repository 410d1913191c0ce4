import { useState } from 'react';
import { useSignIn } from '@/hooks/session/useSignIn';
import { t } from '@/i18n';
import { useSessionStore } from '@/stores/session';
import { ScrollBody } from '../common/ScrollBody';
import { FormText } from '../forms/FormText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Reveal } from '../ui/Reveal';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { OpeningView } from './OpeningView';

export function SignInView() {
  const { control, signIn, resetPassword, isBusy, outcome } = useSignIn();
  const { phase, endedBy } = useSessionStore();
  const [isRevealed, setRevealed] = useState(false);
  if (phase !== 'signed-out') return <OpeningView />;

  return (
    <Page>
      <ScrollBody centred>
        <Reveal>
          <Row>
            <Badge label={t('session.pill')} />
          </Row>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {t('session.headline')}
            {'\n'}
            <Text variant="display" tone="accent" maxFontSizeMultiplier={1.2}>
              {t('session.headlineAccent')}
            </Text>
          </Text>
          <Card>
            {endedBy && <Notice text={t(`session.ended.${endedBy}`)} />}
            <FormText
              control={control}
              name="email"
              label={t('session.email')}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="username"
            />
            <FormText
              control={control}
              name="password"
              label={t('session.password')}
              secureTextEntry={!isRevealed}
              autoCapitalize="none"
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => void signIn()}
              trailing={
                <IconButton
                  look="bare"
                  tone="muted"
                  icon={isRevealed ? 'eye-off' : 'eye'}
                  label={t(isRevealed ? 'session.hidePassword' : 'session.showPassword')}
                  onPress={() => setRevealed(!isRevealed)}
                />
              }
            />
            {outcome === 'reset-sent' && <Notice tone="up" text={t('session.resetSent')} />}
            {outcome && outcome !== 'reset-sent' && (
              <Notice tone="down" text={t(`session.failure.${outcome}`)} />
            )}
            <Button label={t('session.signIn')} busy={isBusy} onPress={signIn} />
            <Button
              kind="link"
              label={t('session.forgot')}
              disabled={isBusy}
              onPress={resetPassword}
            />
          </Card>
          <Text variant="small" tone="muted" align="center">
            {t('session.noSignUp')}
          </Text>
        </Reveal>
      </ScrollBody>
    </Page>
  );
}
