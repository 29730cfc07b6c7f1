import type { IdentityService } from '@cutline/native/src/lib/services';
import { Button } from '@cutline/native/src/ui/Button';
import { Sheet } from '@cutline/native/src/ui/Sheet';
import { create } from 'zustand';

const TEST_EMAILS = ['alex@example.com', 'sam@example.com'];

const usePrompt = create<{ resolve: ((email: string | null) => void) | null }>(() => ({
  resolve: null,
}));

/** The Auth emulator accepts a JSON object of claims as an identity token. */
export const fakeIdentityService: IdentityService = {
  async requestTokens(provider) {
    const email = await new Promise<string | null>((resolve) => usePrompt.setState({ resolve }));
    usePrompt.setState({ resolve: null });
    if (email === null) return null;
    return {
      idToken: JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true }),
      rawNonce: 'test-nonce',
      authorizationCode: null,
    };
  },
};

export function TestIdentitySheet() {
  const resolve = usePrompt((state) => state.resolve);
  if (!resolve) return null;
  return (
    <Sheet title="Test login" onClose={() => resolve(null)}>
      {TEST_EMAILS.map((email) => (
        <Button key={email} label={email} variant="secondary" onPress={() => resolve(email)} />
      ))}
    </Sheet>
  );
}
