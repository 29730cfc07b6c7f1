import { useAppNavigation } from '../../navigation/routes';
import type { IconName } from '../../ui/Icon';
import { EmptyState } from '../../ui/states';

export function SignInRequired(props: { icon: IconName; title: string; message: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
