import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { t } from '@/i18n';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: ButtonProps;
}

export const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: t('common.noMatches'),
  body: t('common.noMatchesHint'),
};

/** To find nothing in a part of the book is no answer. */
export const NO_MATCHES_ON_PHONE: EmptyStateProps = {
  icon: 'wifi-off',
  title: t('directory.noMatchesOnPhone'),
  body: t('directory.noMatchesOnPhoneHint'),
};

export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.empty}>
      <Column align="center">
        <Icon name={icon} size={40} tone="muted" />
        <Text variant="heading" align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text variant="caption" tone="muted" align="center">
            {body}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
});
