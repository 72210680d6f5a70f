import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Column, EmptyState, Logo, Screen } from '../../components/ui';
import { useTheme } from '../../theme/theme';

const SLOW_LOAD_MS = 8000;

/** Shown while the cache is read, or while a stable that this phone has never opened is fetched. */
export function LoadingScreen() {
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      {isSlow ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title="Waiting for a connection"
          message="A stable needs a signal the first time it opens on this phone. It will open as soon as there is one."
        >
          <SignOutButton />
        </EmptyState>
      ) : (
        <Column isFlexible align="center" gap="xl" style={styles.content}>
          <Logo size={96} />
          <ActivityIndicator aria-label="Opening your stable" color={colors.primary} />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
