import { useEffect, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppLock } from '@/hooks/session/appLock';
import { useSignOut } from '@/hooks/session/useSignOut';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

/** Covers the desk while it is locked. The screens stay mounted, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, unlock } = useAppLock();
  const signOut = useSignOut();
  const prompt = useLatestCallback(unlock);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    void prompt();
  }, [isLocked, prompt]);

  return (
    <>
      {/* Flattened, it would come and go with the lock, and move every native screen each time. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.desk, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <Page centred>
            <EmptyState
              icon="lock"
              title={t('session.lock.title')}
              body={t('session.lock.body')}
              action={{ label: t('session.lock.action'), onPress: unlock }}
            />
            <Button kind="link" label={t('session.signOut')} onPress={signOut} />
          </Page>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
