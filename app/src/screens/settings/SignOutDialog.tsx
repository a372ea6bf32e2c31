import { formatCount } from '@foldline/contract';
import { ConfirmDialog } from '../../components/Dialog';
import { useSession, useUnsentWork } from '../../hooks/useSession';

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const { signOut } = useSession();
  const { editCount, photoCount, purchaseCount } = useUnsentWork();
  const unsentWork = Object.entries({
    change: editCount,
    photo: photoCount,
    purchase: purchaseCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
  const message = unsentWork
    ? `Not sent yet: ${unsentWork}. This stays on this phone only, until you sign in here again.`
    : 'Your collections stay in your account.';
  return (
    <ConfirmDialog
      title="Sign out?"
      message={message}
      confirm={{ label: 'Sign out', onPress: signOut }}
      onCancel={onCancel}
    />
  );
}
