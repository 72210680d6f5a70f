export function BrowserDatePicker({ mode, value, colorScheme, onChange }) {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme, fontSize: 16, padding: 12 }}
    />
  );
}
