import TextField from './TextField';

export default function EmailField(fieldProps) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...fieldProps}
    />
  );
}
