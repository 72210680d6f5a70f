import { createStyles } from '../../../theme/theme';

/** The box that text inputs and picker buttons share. */
export const useInputStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  warning: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
  text: { ...typography.input, color: colors.text },
  multiline: { minHeight: 120, paddingTop: spacing.md, textAlignVertical: 'top' },
}));
