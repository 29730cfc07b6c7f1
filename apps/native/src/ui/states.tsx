import { colors, layout, spacing } from '@cutline/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describeError, hasErrorCode } from '../lib/api/errors';
import { useRefresh } from '../lib/cache/useRefresh';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action & { isBusy?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column gap="sm" style={styles.empty}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={32} color={colors.accent} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color={colors.textMuted} isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

export function LoadingState() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm" style={styles.loading}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.skeleton, { opacity }]} />
      ))}
    </Column>
  );
}

/** `subject` completes "… hasn’t been saved on this phone", as in "This table". */
function ErrorState({ error, subject }: { error: unknown; subject: string }) {
  const { refresh, isRefreshing } = useRefresh();
  const action = { label: 'Try again', onPress: refresh, isBusy: isRefreshing };
  if (hasErrorCode(error, 'offline')) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You’re offline"
        message={`${subject} hasn’t been saved on this phone yet. It will load as soon as you’re connected.`}
        action={action}
      />
    );
  }
  if (hasErrorCode(error, 'not_found'))
    return (
      <EmptyState
        icon="help-circle-outline"
        title="Not found"
        message={`${subject} is no longer listed.`}
      />
    );
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t load this"
      message={describeError(error)}
      action={action}
    />
  );
}

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown };
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever there is any, and a loading or error state only when there is none. */
export function QueryContent<Data>({
  query: { data, error },
  subject,
  children,
}: QueryContentProps<Data>) {
  if (data !== undefined) return children(data);
  if (!error) return <LoadingState />;
  return (
    <ScrollView>
      <ErrorState error={error} subject={subject} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  iconFrame: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
    marginBottom: spacing.xs,
  },
  message: { maxWidth: 340 },
  action: { minWidth: 200, marginTop: spacing.xs },
  loading: { padding: layout.gutter },
  skeleton: { height: 112, backgroundColor: colors.panelRaised },
});
