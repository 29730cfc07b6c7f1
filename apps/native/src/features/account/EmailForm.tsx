import { useState } from 'react';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { emailSchema } from './signIn';

interface EmailFormProps {
  initialEmail: string | null;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: (email: string) => void;
}

export function EmailForm({ initialEmail, submitLabel, isBusy, onSubmit }: EmailFormProps) {
  const [email, setEmail] = useState(initialEmail ?? '');
  const [error, setError] = useState<string>();
  const submit = () => {
    const result = emailSchema.safeParse(email);
    setError(result.error?.issues[0]?.message);
    if (result.success && !isBusy) onSubmit(result.data);
  };
  return (
    <>
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        value={email}
        onChangeText={setEmail}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button icon="mail-outline" label={submitLabel} isBusy={isBusy} onPress={submit} />
    </>
  );
}
