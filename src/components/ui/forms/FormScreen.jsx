import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../Button';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { CancelButton, NavigationBar } from '../NavigationBar';
import { Screen, ScreenFooter } from '../Screen';
import { FormError } from './FieldMessage';
import { FormScrollView } from './FormScrollView';

/**
 * A modal form: Cancel, the scrolling fields, and the submit button in a fixed footer.
 * `onSubmit(fields)` saves and then navigates away. Leaving in any other way with changes asks first.
 */
export function FormScreen({
  title,
  form,
  submitTitle = 'Save',
  submitVariant,
  isSubmitDisabled,
  footerNotice,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSavingRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  const submitForm = useFormSubmit(form, async (fields) => {
    // A second tap can land while the saved form is sliding away.
    if (!navigation.isFocused()) {
      return;
    }
    isSavingRef.current = true;
    try {
      await onSubmit(fields);
    } finally {
      isSavingRef.current = false;
    }
  });

  const footer = (
    <KeyboardStickyView offset={{ opened: Math.max(0, bottomInset - SPACING.md) }}>
      <ScreenFooter>
        {footerNotice}
        <FormError />
        <Button
          title={submitTitle}
          variant={submitVariant}
          isLoading={isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={submitForm}
        />
      </ScreenFooter>
    </KeyboardStickyView>
  );

  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        <NavigationBar title={title} leading={<CancelButton />} />
        <FormScrollView>{children}</FormScrollView>
        <ConfirmDialog
          isVisible={blockedAction !== null}
          title="Discard your changes?"
          message="What you’ve entered here hasn’t been saved."
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      </Screen>
    </FormProvider>
  );
}
