export function DateTimeInput({ mode, value, onChange, isDark }) {
  return (
    <input
      autoFocus
      required
      type={mode}
      aria-label="Picker"
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        margin: '24px 0 56px',
        padding: 12,
        font: '24px sans-serif',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
