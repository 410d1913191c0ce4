import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { DENSE_FONT_SCALE } from '@/constants/typeScale';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** Icon buttons, opposite the title. */
  actions?: ReactNode;
  /** Search and filters, which stay in view above the body. */
  toolbar?: ReactNode;
  /** A `ScrollBody`, a `ListBody` or another body that fills the rest. */
  children: ReactNode;
}

function Toolbar({ children }: { children: ReactNode }) {
  return children ? <Column style={styles.toolbar}>{children}</Column> : null;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  toolbar,
  children,
}: Props & { subtitle: string }) {
  const { zoneLabel } = useTimeLabels();
  return (
    <Page>
      <Row style={styles.header}>
        <Column grow gap="none">
          <Text role="heading" variant="title" maxFontSizeMultiplier={DENSE_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={DENSE_FONT_SCALE}>
            {dotted(subtitle, zoneLabel)}
          </Text>
        </Column>
        {actions}
        <IconButton
          look="large"
          icon="search"
          label={t('find.title')}
          onPress={() => router.navigate('/find')}
        />
        <IconButton
          look="large"
          icon="settings"
          label={t('common.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </Row>
      <Toolbar>{toolbar}</Toolbar>
      {children}
    </Page>
  );
}

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function PushedScreen({
  title,
  actions,
  toolbar,
  onBack = goBack,
  children,
}: Props & { onBack?: () => void }) {
  const { zoneLabel } = useTimeLabels();
  return (
    <Page>
      <Row style={styles.header}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        <Column grow>
          <Text
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
          >
            {title}
          </Text>
          {zoneLabel && (
            <Text
              variant="small"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={DENSE_FONT_SCALE}
            >
              {zoneLabel}
            </Text>
          )}
        </Column>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      <Toolbar>{toolbar}</Toolbar>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACE.row },
  actions: { minWidth: TOUCH_TARGET },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
