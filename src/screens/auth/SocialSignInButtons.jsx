import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Row } from '../../components/ui';
import { PROVIDER_LABELS } from '../../domain/accounts/providers';
import { getUserMessage } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';
import { requestSocialCredentials, signIn } from '../../store/session/thunks';

const ICON_BY_PROVIDER_ID = { 'apple.com': 'apple', 'google.com': 'google' };

/** One button per configured provider. A failure becomes the root error of the surrounding form. */
export function SocialSignInButtons() {
  const dispatch = useDispatch();
  const form = useFormContext();
  const { providerIds } = useServices().socialSignIn;
  const [pendingProviderId, setPendingProviderId] = useState(null);

  async function signInWithProvider(providerId) {
    form.clearErrors();
    setPendingProviderId(providerId);
    try {
      await dispatch(signIn(await dispatch(requestSocialCredentials(providerId))));
    } catch (error) {
      form.setError('root', { message: getUserMessage(error) });
    }
    setPendingProviderId(null);
  }

  if (providerIds.length === 0) {
    return null;
  }
  return (
    <Row gap="md">
      {providerIds.map((providerId) => (
        <Button
          key={providerId}
          title={PROVIDER_LABELS[providerId]}
          label={`Continue with ${PROVIDER_LABELS[providerId]}`}
          icon={ICON_BY_PROVIDER_ID[providerId]}
          variant="secondary"
          isLoading={pendingProviderId === providerId}
          isDisabled={pendingProviderId !== null}
          onPress={() => signInWithProvider(providerId)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
